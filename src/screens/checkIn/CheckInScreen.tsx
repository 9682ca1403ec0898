import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { CheckInButton } from '../../components/checkIn/CheckInButton';
import { CheckInContactSheet } from '../../components/checkIn/CheckInContactSheet';
import { CheckInProblemBanner } from '../../components/checkIn/CheckInProblemBanner';
import { CheckInSummary } from '../../components/checkIn/CheckInSummary';
import { DueTimeBanner } from '../../components/checkIn/DueTimeBanner';
import { ScheduleOverview } from '../../components/checkIn/ScheduleOverview';
import { PermissionNotice, Screen } from '../../components/common';
import { useHasLargeText } from '../../hooks/useHasLargeText';
import { useRefreshOnFocus } from '../../hooks/useRefreshOnFocus';
import { selectPermissions } from '../../store/device/deviceSlice';
import { enablePermission } from '../../store/device/permissionThunks';
import { useStoreDispatch, useStoreSelector } from '../../store/hooks';
import { locateDevice } from '../../store/location/locationThunks';
import { spacing } from '../../theme';

export function CheckInScreen(): ReactElement {
  const dispatch = useStoreDispatch();
  const { location = 'granted' } = useStoreSelector(selectPermissions);
  const [isChoosingContact, setIsChoosingContact] = useState(false);
  const openContactSheet = (): void => setIsChoosingContact(true);
  // With large text, the summary would push a warning off the screen.
  const hasLargeText = useHasLargeText();
  // A fix is then usually ready by the time of the press.
  useRefreshOnFocus(locateDevice);

  return (
    <Screen title="Check in">
      <View style={styles.hero}>
        <CheckInButton />
        {!hasLargeText && <CheckInSummary />}
      </View>
      <CheckInProblemBanner onChooseContact={openContactSheet} />
      <DueTimeBanner />
      {hasLargeText && <CheckInSummary />}
      <ScheduleOverview onChooseContact={openContactSheet} />
      {location !== 'granted' && (
        <PermissionNotice
          icon="location-off"
          title="Location is off"
          body="Your check-ins won’t say where you are."
          onOpenSettings={() => dispatch(enablePermission('location'))}
        />
      )}
      <CheckInContactSheet
        isVisible={isChoosingContact}
        onClose={() => setIsChoosingContact(false)}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  hero: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.lg,
    paddingBottom: spacing.sm,
  },
});
