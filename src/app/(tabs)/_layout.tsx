import { Tabs } from 'expo-router/js-tabs';
import type { ReactNode } from 'react';

import { TabBar, TABS } from '@/components/root/TabBar';
import { ColorSchemeContext } from '@/hooks/useTheme';

export default function TabsLayout(): ReactNode {
  return (
    <Tabs
      screenOptions={{ headerShown: false }}
      tabBar={(props) => (
        <ColorSchemeContext value={props.state.routeNames[props.state.index] === 'camera' ? 'dark' : null}>
          <TabBar {...props} />
        </ColorSchemeContext>
      )}
    >
      {Object.keys(TABS).map((name) => (
        <Tabs.Screen key={name} name={name} />
      ))}
    </Tabs>
  );
}
