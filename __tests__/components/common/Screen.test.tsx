import { NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { fireEventAsync, renderAsync, screen } from '@testing-library/react-native';

import { AppText, Screen } from '../../../src/components/common';

const Stack = createNativeStackNavigator();

it('returns to the previous screen when Back is pressed', async () => {
  await renderAsync(
    <NavigationContainer initialState={{ routes: [{ name: 'Home' }, { name: 'Timer' }] }}>
      <Stack.Navigator screenOptions={{ headerShown: false }}>
        <Stack.Screen name="Home">{() => <AppText>Ready to send</AppText>}</Stack.Screen>
        <Stack.Screen name="Timer">{() => <Screen title="Timer" />}</Stack.Screen>
      </Stack.Navigator>
    </NavigationContainer>,
  );

  await fireEventAsync.press(screen.getByRole('button', { name: 'Back' }));

  expect(screen.getByText('Ready to send')).toBeOnTheScreen();
  expect(screen.queryByRole('heading', { name: 'Timer' })).not.toBeOnTheScreen();
});
