import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';

import { useProfile } from '@/contexts/session-context';

import { listRoutes } from './route-table';
import { TabBar } from './tab-bar';
import type { TabParamList } from './types';

const Tab = createBottomTabNavigator<TabParamList>();

export function HomeTabs() {
  const { tabRoutes } = listRoutes(useProfile().role);
  return (
    <Tab.Navigator tabBar={(props) => <TabBar {...props} />} screenOptions={{ headerShown: false }}>
      {tabRoutes.map(({ name, component }) => (
        <Tab.Screen key={name} name={name} component={component} />
      ))}
    </Tab.Navigator>
  );
}
