import {
  createBottomTabNavigator,
  type BottomTabBarProps,
  type BottomTabNavigationOptions,
} from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';
import { Icon, type IconName } from '../components/common';
import { TabBar } from '../components/navigation/TabBar';
import { ContactsScreen } from '../screens/contacts/ContactsScreen';
import { HistoryScreen } from '../screens/history/HistoryScreen';
import { SosHomeScreen } from '../screens/home/SosHomeScreen';
import { SettingsMenuScreen } from '../screens/settings/SettingsMenuScreen';
import type { TabParamList } from './types';

const Tab = createBottomTabNavigator<TabParamList>();

function renderTabBar(props: BottomTabBarProps): ReactElement {
  return <TabBar {...props} />;
}

function createTabOptions(title: string, icon: IconName): BottomTabNavigationOptions {
  return { title, tabBarIcon: ({ color }) => <Icon name={icon} tintColor={color} /> };
}

export function TabNavigator(): ReactElement {
  return (
    <Tab.Navigator tabBar={renderTabBar} screenOptions={{ headerShown: false }}>
      <Tab.Screen
        name="Home"
        component={SosHomeScreen}
        options={createTabOptions('Home', 'home')}
      />
      <Tab.Screen
        name="Contacts"
        component={ContactsScreen}
        options={createTabOptions('Contacts', 'people')}
      />
      <Tab.Screen
        name="History"
        component={HistoryScreen}
        options={createTabOptions('History', 'history')}
      />
      <Tab.Screen
        name="Settings"
        component={SettingsMenuScreen}
        options={createTabOptions('Settings', 'settings')}
      />
    </Tab.Navigator>
  );
}
