import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { CheckInCard } from '../../components/checkIn/CheckInCard';
import { Button, Screen } from '../../components/common';
import { LastAlertCard } from '../../components/history/LastAlertCard';
import { HomeBanner } from '../../components/home/HomeBanner';
import { HomeHeader } from '../../components/home/HomeHeader';
import { SendModeButton } from '../../components/home/SendModeButton';
import { SosButton } from '../../components/home/SosButton';
import { TimerCard } from '../../components/timer/TimerCard';
import { selectHasNoContacts } from '../../store/contacts/contactsSlice';
import { useAppSelector } from '../../store/hooks';
import { spacing } from '../../theme';

/** From this scale, a banner above the SOS button could push it off a small screen. */
const LARGE_FONT_SCALE = 1.3;

export function HomeScreen(): ReactElement {
  const navigation = useNavigation();
  const hasNoContacts = useAppSelector(selectHasNoContacts);
  const hasLargeText = useWindowDimensions().fontScale >= LARGE_FONT_SCALE;

  return (
    <Screen contentStyle={styles.content}>
      <HomeHeader />
      {!hasLargeText && <HomeBanner />}
      <View style={styles.sos}>
        <SosButton />
        {hasNoContacts ? (
          <Button
            label="Add a contact"
            icon="person-add"
            size="small"
            onPress={() => navigation.navigate('ContactForm')}
            style={styles.addContact}
          />
        ) : (
          <SendModeButton />
        )}
      </View>
      {hasLargeText && <HomeBanner />}
      <View style={[styles.tools, !hasLargeText && styles.toolRow]}>
        <CheckInCard />
        <TimerCard />
      </View>
      <LastAlertCard />
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { paddingTop: spacing.xs },
  sos: { flexGrow: 1, alignItems: 'center', justifyContent: 'center' },
  addContact: { marginTop: spacing.sm, paddingHorizontal: spacing.xl },
  tools: { gap: spacing.md },
  toolRow: { flexDirection: 'row' },
});
