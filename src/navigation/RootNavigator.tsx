import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactElement } from 'react';
import { AccountScreen } from '../screens/account/AccountScreen';
import { ChangePasswordScreen } from '../screens/account/ChangePasswordScreen';
import { DeleteAccountScreen } from '../screens/account/DeleteAccountScreen';
import { AlertSendingScreen } from '../screens/alert/AlertSendingScreen';
import { ReauthenticateScreen } from '../screens/auth/ReauthenticateScreen';
import { ResetPasswordScreen } from '../screens/auth/ResetPasswordScreen';
import { SignInScreen } from '../screens/auth/SignInScreen';
import { SignUpScreen } from '../screens/auth/SignUpScreen';
import { CheckInScreen } from '../screens/checkIn/CheckInScreen';
import { RemindersScreen } from '../screens/checkIn/RemindersScreen';
import { ContactFormScreen } from '../screens/contacts/ContactFormScreen';
import { AlertDetailScreen } from '../screens/history/AlertDetailScreen';
import { OnboardingStepsScreen } from '../screens/onboarding/OnboardingStepsScreen';
import { PhotoScreen } from '../screens/photo/PhotoScreen';
import { PinResetScreen } from '../screens/pin/PinResetScreen';
import { PinSetupScreen } from '../screens/pin/PinSetupScreen';
import { SafetyPinScreen } from '../screens/pin/SafetyPinScreen';
import { PlanScreen } from '../screens/plan/PlanScreen';
import { ReadinessScreen } from '../screens/readiness/ReadinessScreen';
import { AlertSettingsScreen } from '../screens/settings/AlertSettingsScreen';
import { AppearanceScreen } from '../screens/settings/AppearanceScreen';
import { EmergencyNotesScreen } from '../screens/settings/EmergencyNotesScreen';
import { ProfileFormScreen } from '../screens/settings/ProfileFormScreen';
import { TimerScreen } from '../screens/timer/TimerScreen';
import { BluetoothButtonScreen } from '../screens/triggers/BluetoothButtonScreen';
import { BluetoothPairingScreen } from '../screens/triggers/BluetoothPairingScreen';
import { ConfirmSosScreen } from '../screens/triggers/ConfirmSosScreen';
import { TriggerGuideScreen } from '../screens/triggers/TriggerGuideScreen';
import { TriggersScreen } from '../screens/triggers/TriggersScreen';
import { useStoreSelector } from '../store/hooks';
import { selectAppStage } from '../store/session/sessionSlice';
import { TabNavigator } from './TabNavigator';
import type { AppStackParamList } from './types';

const Stack = createNativeStackNavigator<AppStackParamList>();

export function RootNavigator(): ReactElement {
  const stage = useStoreSelector(selectAppStage);

  return (
    <Stack.Navigator screenOptions={{ headerShown: false }}>
      {stage === 'signedOut' && (
        <>
          <Stack.Screen name="SignIn" component={SignInScreen} />
          <Stack.Screen name="SignUp" component={SignUpScreen} />
        </>
      )}
      {stage === 'onboarding' && (
        <Stack.Screen name="Onboarding" component={OnboardingStepsScreen} />
      )}
      {stage === 'main' && (
        <>
          <Stack.Screen name="Tabs" component={TabNavigator} />
          <Stack.Screen
            name="AlertSending"
            component={AlertSendingScreen}
            options={{ animation: 'fade', gestureEnabled: false }}
          />
          <Stack.Screen name="AlertDetail" component={AlertDetailScreen} />
          <Stack.Screen name="ConfirmSos" component={ConfirmSosScreen} />
          <Stack.Screen name="Readiness" component={ReadinessScreen} />
          <Stack.Screen name="ContactForm" component={ContactFormScreen} />
          <Stack.Screen name="Timer" component={TimerScreen} />
          <Stack.Screen name="CheckIn" component={CheckInScreen} />
          <Stack.Screen name="Reminders" component={RemindersScreen} />
          <Stack.Screen name="AlertSettings" component={AlertSettingsScreen} />
          <Stack.Screen name="Photo" component={PhotoScreen} />
          <Stack.Screen name="Triggers" component={TriggersScreen} />
          <Stack.Screen name="TriggerGuide" component={TriggerGuideScreen} />
          <Stack.Screen name="BluetoothPairing" component={BluetoothPairingScreen} />
          <Stack.Screen name="BluetoothButton" component={BluetoothButtonScreen} />
          <Stack.Screen name="Plan" component={PlanScreen} />
          <Stack.Screen name="Profile" component={ProfileFormScreen} />
          <Stack.Screen name="EmergencyNotes" component={EmergencyNotesScreen} />
          <Stack.Screen name="SafetyPin" component={SafetyPinScreen} />
          <Stack.Screen name="PinSetup" component={PinSetupScreen} />
          <Stack.Screen name="PinReset" component={PinResetScreen} />
          <Stack.Screen name="Appearance" component={AppearanceScreen} />
          <Stack.Screen name="Account" component={AccountScreen} />
          <Stack.Screen name="ChangePassword" component={ChangePasswordScreen} />
          <Stack.Screen name="DeleteAccount" component={DeleteAccountScreen} />
          <Stack.Screen name="Reauthenticate" component={ReauthenticateScreen} />
        </>
      )}
      <Stack.Screen navigationKey={stage} name="ResetPassword" component={ResetPasswordScreen} />
    </Stack.Navigator>
  );
}
