import { createNavigationContainerRef, type NavigatorScreenParams, useNavigation } from '@react-navigation/native';
import type { NativeStackNavigationProp, NativeStackScreenProps } from '@react-navigation/native-stack';

export type TabName = 'Home' | 'Inbox' | 'Verifications' | 'Reports' | 'More';
export type TabParams = Record<TabName, undefined>;

/** Every screen and its parameters. Each feature adds its own with `declare module`. */
export interface Screens {
  Tabs: NavigatorScreenParams<TabParams> | undefined;
}

export type ScreenParams = { [Name in keyof Screens]: Screens[Name] };
export type ScreenProps<Name extends keyof Screens> = NativeStackScreenProps<ScreenParams, Name>;

export function useNavigate(): NativeStackNavigationProp<ScreenParams> {
  return useNavigation<NativeStackNavigationProp<ScreenParams>>();
}

/** For background work, which stands outside every screen. */
export const navigationRef = createNavigationContainerRef<ScreenParams>();

/** Closes the screens above the tabs and shows one of them. */
export function openTab(screen: TabName): void {
  navigationRef.navigate('Tabs', { screen }, { pop: true });
}
