import type { LinkingOptions, PathConfig } from '@react-navigation/native';
import type { ComponentType } from 'react';
import type { Feature } from './feature';
import type { ScreenParams } from './routes';
import { tabsOf } from './tabs';

interface NamedScreen {
  readonly name: keyof ScreenParams;
  readonly path: string;
  readonly Component: ComponentType;
  readonly json?: readonly string[];
  readonly withoutBooks?: boolean;
}

export function screensOf(features: readonly Feature[]): NamedScreen[] {
  return features.flatMap((feature) =>
    Object.entries(feature.screens ?? {}).map(([name, screen]) => ({ name, ...screen }) as NamedScreen),
  );
}

/** An address can be typed or cut short, and must still lead somewhere. */
function parseOrNothing(text: string): unknown {
  try {
    return JSON.parse(text);
  } catch {
    return undefined;
  }
}

function pathConfig({ path, json = [] }: NamedScreen): PathConfig<object> {
  return {
    path,
    parse: Object.fromEntries(json.map((name) => [name, parseOrNothing])),
    stringify: Object.fromEntries(json.map((name) => [name, (value: unknown) => JSON.stringify(value)])),
  };
}

/** Gives every screen an address, so that reload, Back and links work. */
export function linkingOf(features: readonly Feature[]): LinkingOptions<ScreenParams> {
  return {
    prefixes: ['bokfort://'],
    config: {
      initialRouteName: 'Tabs',
      screens: {
        Tabs: { screens: Object.fromEntries(tabsOf(features).map(({ name, path }) => [name, path])) },
        ...Object.fromEntries(screensOf(features).map((screen) => [screen.name, pathConfig(screen)])),
      },
    },
  };
}
