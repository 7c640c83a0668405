import { Tabs } from 'expo-router/js-tabs';
import type { ReactElement } from 'react';
import { enableScreens } from 'react-native-screens';
import { MAIN_TABS, MainTabBar } from './MainTabBar';

// The editor's WebView must stay attached while another tab is shown, so tabs are plain views. Stacks stay native.
// With `detachInactiveScreens={false}`, react-native-screens 4.26 sets `display: none`, and iOS destroys such views.
enableScreens(false);

export function TabsLayout(): ReactElement {
  return (
    <Tabs screenOptions={{ headerShown: false }} tabBar={(props) => <MainTabBar {...props} />}>
      {MAIN_TABS.map(({ routeName, label }) => (
        <Tabs.Screen key={routeName} name={routeName} options={{ title: label }} />
      ))}
    </Tabs>
  );
}
