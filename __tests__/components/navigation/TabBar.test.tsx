import { createBottomTabNavigator, type BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { NavigationContainer } from '@react-navigation/native';
import { fireEventAsync, renderAsync, screen } from '@testing-library/react-native';

import { Screen } from '../../../src/components/common';
import { TabBar } from '../../../src/components/navigation/TabBar';

const Tab = createBottomTabNavigator();

function renderTabBar(props: BottomTabBarProps) {
  return <TabBar {...props} />;
}

jest.useFakeTimers();

function renderTabs() {
  return renderAsync(
    <NavigationContainer>
      <Tab.Navigator tabBar={renderTabBar} screenOptions={{ headerShown: false }}>
        <Tab.Screen name="Home" component={Screen} />
        <Tab.Screen name="AlertHistory" component={Screen} options={{ title: 'History' }} />
      </Tab.Navigator>
    </NavigationContainer>,
  );
}

it('has the only tab bar role that iOS knows', async () => {
  await renderTabs();

  expect(screen.UNSAFE_getByProps({ accessibilityRole: 'tabbar' })).toBeTruthy();
});

it('selects the pressed tab', async () => {
  await renderTabs();

  await fireEventAsync.press(screen.getByRole('tab', { name: 'History' }));

  expect(screen.getByRole('tab', { selected: true })).toHaveTextContent('History');
});
