import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useNow } from '../../hooks/useNow';
import { useReadiness } from '../../hooks/useReadiness';
import { selectEntitlement } from '../../store/entitlement/entitlementSlice';
import { useStoreSelector } from '../../store/hooks';
import { selectPhoto, selectPhotoDraft } from '../../store/photo/photoSlice';
import { selectIsPinEnabled } from '../../store/pin/pinSlice';
import {
  selectIsEarphoneOn,
  selectThemePreference,
} from '../../store/preferences/preferencesSlice';
import { selectEmergencyNumber } from '../../store/region/selectEmergencyNumber';
import { selectUser } from '../../store/session/sessionSlice';
import { selectSettings } from '../../store/settings/alertSettingsSlice';
import { selectPairedButtons } from '../../store/triggers/buttonSelectors';
import { PLAN_LABELS, SEND_MODE_LABELS } from '../../utils/labels';
import { describeExpiry } from '../../utils/plans';
import { formatCount } from '../../utils/text';
import { formatDayAndTime } from '../../utils/time';
import { Chip, ListRow } from '../common';
import { THEME_LABELS } from './themeLabels';

export function ReadinessRow(): ReactElement {
  const navigation = useNavigation();
  const { isReady, title } = useReadiness();

  return (
    <ListRow
      icon={isReady ? 'verified-user' : 'warning'}
      iconTone={isReady ? 'success' : 'warning'}
      title="Readiness"
      subtitle={title}
      onPress={() => navigation.navigate('Readiness')}
    />
  );
}

export function AlertSettingsRow(): ReactElement {
  const navigation = useNavigation();
  const settings = useStoreSelector(selectSettings);
  const emergencyNumber = useStoreSelector(selectEmergencyNumber);
  const autodial = settings?.autodial ? `Autodial ${emergencyNumber}` : 'Autodial off';

  return (
    <ListRow
      icon="tune"
      title="Alert settings"
      subtitle={settings ? `${SEND_MODE_LABELS[settings.mode].label} · ${autodial}` : undefined}
      onPress={() => navigation.navigate('AlertSettings')}
    />
  );
}

export function PhotoRow(): ReactElement {
  const navigation = useNavigation();
  const photo = useStoreSelector(selectPhoto);
  const uploadStatus = useStoreSelector(state => selectPhotoDraft(state)?.upload.status);
  const nowMs = useNow(60_000);
  const draftChip =
    uploadStatus === 'uploading' ? (
      <Chip label="Uploading" tone="info" />
    ) : (
      <Chip label="Not saved" tone="warning" icon="warning" />
    );

  return (
    <ListRow
      icon="photo-camera"
      title="Photo"
      titleBadge={uploadStatus && draftChip}
      subtitle={
        photo ? `Taken ${formatDayAndTime(photo.takenAt, nowMs)}` : 'None for your next SOS'
      }
      onPress={() => navigation.navigate('Photo')}
    />
  );
}

export function TriggersRow(): ReactElement {
  const navigation = useNavigation();
  const buttonCount = useStoreSelector(state => selectPairedButtons(state).length);
  const isEarphoneOn = useStoreSelector(selectIsEarphoneOn);
  const details = [
    buttonCount > 0 && formatCount(buttonCount, 'Bluetooth button'),
    isEarphoneOn && 'Earphones on',
  ].filter(Boolean);

  return (
    <ListRow
      icon="touch-app"
      title="Triggers"
      subtitle={details.length > 0 ? details.join(' · ') : 'Other ways to send an SOS'}
      onPress={() => navigation.navigate('Triggers')}
    />
  );
}

export function EmergencyNotesRow(): ReactElement {
  const navigation = useNavigation();
  const user = useStoreSelector(selectUser);
  const savedNotes = [
    user?.medicalNotes && 'Medical',
    user?.homeAddress && 'Address',
    user?.accessNotes && 'Getting in',
  ].filter(Boolean);

  return (
    <ListRow
      icon="medical-information"
      title="Emergency notes"
      subtitle={savedNotes.length > 0 ? savedNotes.join(' · ') : 'None yet'}
      onPress={() => navigation.navigate('EmergencyNotes')}
    />
  );
}

export function SafetyPinRow(): ReactElement {
  const navigation = useNavigation();
  const isEnabled = useStoreSelector(selectIsPinEnabled);

  return (
    <ListRow
      icon="lock"
      title="Safety PIN"
      subtitle={isEnabled ? 'On' : 'Off'}
      onPress={() => navigation.navigate('SafetyPin')}
    />
  );
}

export function PlanRow(): ReactElement {
  const navigation = useNavigation();
  const entitlement = useStoreSelector(selectEntitlement);
  const nowMs = useNow(60_000);
  const details = entitlement && [
    PLAN_LABELS[entitlement.plan],
    entitlement.active ? describeExpiry(entitlement, nowMs) : 'Email only',
  ];

  return (
    <ListRow
      icon="workspace-premium"
      iconTone="neutral"
      title="Plan"
      subtitle={details?.filter(Boolean).join(' · ')}
      onPress={() => navigation.navigate('Plan')}
    />
  );
}

export function AppearanceRow(): ReactElement {
  const navigation = useNavigation();
  const preference = useStoreSelector(selectThemePreference);

  return (
    <ListRow
      icon="contrast"
      iconTone="neutral"
      title="Appearance"
      subtitle={THEME_LABELS[preference].label}
      onPress={() => navigation.navigate('Appearance')}
    />
  );
}

export function AccountRow(): ReactElement {
  const navigation = useNavigation();
  const user = useStoreSelector(selectUser);

  return (
    <ListRow
      icon="manage-accounts"
      iconTone="neutral"
      title="Account"
      subtitle={user?.isDeletionPending ? 'Will be deleted when your alert ends' : user?.email}
      onPress={() => navigation.navigate('Account')}
    />
  );
}
