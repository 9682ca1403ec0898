import type { ReactElement } from 'react';
import { ListGroup, Screen, SectionHeader } from '../../components/common';
import { AboutApp } from '../../components/settings/AboutApp';
import { UserSummaryCard } from '../../components/settings/UserSummaryCard';
import {
  AccountRow,
  AlertSettingsRow,
  AppearanceRow,
  EmergencyNotesRow,
  PhotoRow,
  PlanRow,
  ReadinessRow,
  SafetyPinRow,
  TriggersRow,
} from '../../components/settings/SettingsRows';
import { useRefreshOnFocus } from '../../hooks/useRefreshOnFocus';
import { refreshPhoto } from '../../store/photo/photoThunks';

export function SettingsMenuScreen(): ReactElement {
  useRefreshOnFocus(refreshPhoto);

  return (
    <Screen title="Settings">
      <UserSummaryCard />
      <SectionHeader title="Your SOS" />
      <ListGroup>
        <AlertSettingsRow />
        <PhotoRow />
        <TriggersRow />
        <EmergencyNotesRow />
      </ListGroup>
      <SectionHeader title="Protection" />
      <ListGroup>
        <ReadinessRow />
        <SafetyPinRow />
      </ListGroup>
      <SectionHeader title="General" />
      <ListGroup>
        <PlanRow />
        <AppearanceRow />
        <AccountRow />
      </ListGroup>
      <AboutApp />
    </Screen>
  );
}
