import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import type { SosRequest } from '../services/extensions/ExtensionService';

export type TabParamList = {
  Home: undefined;
  Contacts: undefined;
  History: undefined;
  Settings: undefined;
};

export type AppStackParamList = {
  SignIn: { email: string } | undefined;
  SignUp: { email: string };
  ResetPassword: { email: string };
  Reauthenticate: undefined;
  Onboarding: undefined;
  Tabs: NavigatorScreenParams<TabParamList> | undefined;
  AlertSending: undefined;
  AlertDetail: { alertId: string };
  ConfirmSos: SosRequest;
  Readiness: undefined;
  ContactForm: { contactId?: string; receivesCheckIn?: true } | undefined;
  Timer: undefined;
  CheckIn: undefined;
  Reminders: undefined;
  AlertSettings: undefined;
  Photo: undefined;
  Triggers: undefined;
  TriggerGuide: { trigger: 'earphone' | 'voice' | 'widget' | 'messages' };
  BluetoothPairing: undefined;
  BluetoothButton: { deviceId: string };
  Plan: undefined;
  Profile: undefined;
  EmergencyNotes: undefined;
  SafetyPin: undefined;
  PinSetup: { kind: 'safety' | 'duress' };
  PinReset: undefined;
  Appearance: undefined;
  Account: undefined;
  ChangePassword: undefined;
  DeleteAccount: undefined;
};

export type ScreenProps<Name extends keyof AppStackParamList> = NativeStackScreenProps<
  AppStackParamList,
  Name
>;

export type ScreenRequest = {
  [Name in keyof AppStackParamList]: { name: Name; params?: AppStackParamList[Name] };
}[keyof AppStackParamList];
