import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { CheckInCard } from '../../components/checkIn/CheckInCard';
import { Button, Screen } from '../../components/common';
import { LastAlertCard } from '../../components/history/LastAlertCard';
import { HomeBanner } from '../../components/home/HomeBanner';
import { HomeHeader } from '../../components/home/HomeHeader';
import { SendModeButton } from '../../components/home/SendModeButton';
import { SosButton } from '../../components/home/SosButton';
import { useScrollToTopOnReturn } from '../../components/home/useScrollToTopOnReturn';
import { ReadinessBanner } from '../../components/readiness/ReadinessBanner';
import { RegionPrompt } from '../../components/settings/RegionPrompt';
import { TimerCard } from '../../components/timer/TimerCard';
import { useHasLargeText } from '../../hooks/useHasLargeText';
import { useReadiness } from '../../hooks/useReadiness';
import { selectHasNoContacts } from '../../store/contacts/contactsSlice';
import { useStoreSelector } from '../../store/hooks';
import { spacing } from '../../theme';

export function SosHomeScreen(): ReactElement {
  const navigation = useNavigation();
  const hasNoContacts = useStoreSelector(selectHasNoContacts);
  // With large text, the readiness banner could push the SOS button off a small screen.
  const hasLargeText = useHasLargeText();
  const { isReady } = useReadiness();
  const scrollRef = useScrollToTopOnReturn();

  return (
    <Screen scrollRef={scrollRef} contentStyle={styles.content}>
      <HomeHeader />
      <HomeBanner fallback={!hasLargeText && <ReadinessBanner />} />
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
      {hasLargeText && !isReady && <ReadinessBanner />}
      <RegionPrompt />
      <View style={styles.tools}>
        <CheckInCard />
        <TimerCard />
      </View>
      {hasLargeText && isReady && <ReadinessBanner />}
      <LastAlertCard />
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { paddingTop: spacing.xs },
  sos: { flexGrow: 1, alignItems: 'center', justifyContent: 'center' },
  addContact: { marginTop: spacing.sm, paddingHorizontal: spacing.xl },
  tools: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.md },
});
