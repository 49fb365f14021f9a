import type { Command } from 'commander';

export function addSieCommands(_program: Command): void {}
