import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { CheckInButton } from '../../components/checkIn/CheckInButton';
import { CheckInContactSheet } from '../../components/checkIn/CheckInContactSheet';
import { CheckInProblemBanner } from '../../components/checkIn/CheckInProblemBanner';
import { CheckInSummary } from '../../components/checkIn/CheckInSummary';
import {
  OverdueCheckInBanner,
  UpcomingCheckInBanner,
} from '../../components/checkIn/DueTimeBanners';
import { ScheduleOverview } from '../../components/checkIn/ScheduleOverview';
import { Screen } from '../../components/common';
import { LocationNotice } from '../../components/readiness/LocationNotice';
import { useHasLargeText } from '../../hooks/useHasLargeText';
import { useRefreshOnFocus } from '../../hooks/useRefreshOnFocus';
import { locateDevice } from '../../store/location/locationThunks';
import { spacing } from '../../theme';

export function CheckInScreen(): ReactElement {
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
      <OverdueCheckInBanner />
      {hasLargeText && <CheckInSummary />}
      <UpcomingCheckInBanner />
      <ScheduleOverview onChooseContact={openContactSheet} />
      <LocationNotice body="Your check-ins won’t say where you are." />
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
  },
});
