import { Tabs } from 'expo-router/js-tabs';
import type { ReactElement } from 'react';
import { MAIN_TABS, MainTabBar } from './MainTabBar';

export function TabsLayout(): ReactElement {
  return (
    // The editor's WebView must stay attached while another tab is shown.
    <Tabs
      detachInactiveScreens={false}
      screenOptions={{ headerShown: false }}
      tabBar={(props) => <MainTabBar {...props} />}
    >
      {MAIN_TABS.map(({ routeName, label }) => (
        <Tabs.Screen key={routeName} name={routeName} options={{ title: label }} />
      ))}
    </Tabs>
  );
}
