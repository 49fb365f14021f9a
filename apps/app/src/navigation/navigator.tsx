import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import {
  DarkTheme,
  DefaultTheme,
  NavigationContainer,
  type NavigationState,
  type Theme,
} from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { type ReactElement, type ReactNode, useMemo } from 'react';
import { View } from 'react-native';
import { useOpenBooks } from '../data/books';
import { useLayout } from '../ui/layout';
import { APP_NAME } from '../ui/mark';
import { useColors, useIsDark } from '../ui/theme';
import { FailureBoundary } from './failure-boundary';
import { linkingOf, screensOf } from './linking';
import { Slot, useFeatures } from './registry';
import { navigationRef, type ScreenParams, type TabParams } from './routes';
import { SideRail, TabBar } from './tab-bar';
import { tabsOf } from './tabs';

const Stack = createNativeStackNavigator<ScreenParams>();
const BottomTabs = createBottomTabNavigator<TabParams>();

function guarded({ children }: { readonly children: ReactNode }): ReactElement {
  return <FailureBoundary>{children}</FailureBoundary>;
}

function Tabs(): ReactElement {
  const { rail } = useLayout();
  return (
    <BottomTabs.Navigator
      backBehavior="history"
      screenOptions={{ headerShown: false }}
      screenLayout={guarded}
      tabBar={({ state }) => !rail && <TabBar current={state.routes[state.index]?.name} />}
    >
      {tabsOf(useFeatures()).map(({ name, Component }) => (
        <BottomTabs.Screen key={name} name={name} component={Component} />
      ))}
    </BottomTabs.Navigator>
  );
}

function currentTab(stack: NavigationState): string {
  const tabs = stack.routes.find((route) => route.name === 'Tabs')?.state;
  return tabs?.routes[tabs.index ?? 0]?.name ?? 'Home';
}

/** The rail stands beside the whole stack, so it stays when a screen opens above the tabs. */
function Frame({ state, children }: { readonly state: NavigationState; readonly children: ReactNode }): ReactElement {
  const { rail } = useLayout();
  const books = useOpenBooks();
  return (
    <View style={{ flex: 1, flexDirection: 'row' }}>
      {books && rail && <SideRail current={currentTab(state)} />}
      <View style={{ flex: 1 }}>{children}</View>
    </View>
  );
}

function useNavigationTheme(): Theme {
  const { ground, link, ink, hairline } = useColors();
  const base = useIsDark() ? DarkTheme : DefaultTheme;
  return useMemo(
    () => ({
      ...base,
      colors: { ...base.colors, background: ground, card: ground, primary: link, text: ink, border: hairline },
    }),
    [base, ground, link, ink, hairline],
  );
}

export function Navigator(): ReactElement {
  const features = useFeatures();
  const books = useOpenBooks();
  const linking = useMemo(() => linkingOf(features), [features]);
  const screens = screensOf(features).filter((screen) => books || screen.withoutBooks);
  return (
    <NavigationContainer
      ref={navigationRef}
      linking={linking}
      theme={useNavigationTheme()}
      documentTitle={{ formatter: (options) => (options?.title ? `${options.title} · ${APP_NAME}` : APP_NAME) }}
    >
      <Stack.Navigator
        screenOptions={{ headerShown: false }}
        screenLayout={guarded}
        layout={({ state, children }) => <Frame state={state}>{children}</Frame>}
      >
        {/* Another company closes every screen and starts over on the first: Home, or Onboarding when there is none. */}
        <Stack.Group navigationKey={books?.companyId ?? 'none'}>
          {books && <Stack.Screen name="Tabs" component={Tabs} />}
          {screens.map(({ name, Component }) => (
            <Stack.Screen key={name} name={name} component={Component} />
          ))}
        </Stack.Group>
      </Stack.Navigator>
      {books && <Slot key={books.companyId} name="background" />}
    </NavigationContainer>
  );
}
