import type { Command } from 'commander';

export function addBankCommand(_program: Command): void {}
