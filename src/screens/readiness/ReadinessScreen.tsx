import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText, HaloIcon, Screen, useAnnouncement } from '../../components/common';
import { ReadinessSection } from '../../components/readiness/ReadinessSection';
import { useReadiness } from '../../hooks/useReadiness';
import { spacing } from '../../theme';
import { formatCount } from '../../utils/text';

export function ReadinessScreen(): ReactElement {
  const { isReady, title, items } = useReadiness();
  const problems = items.filter(item => item.status === 'problem');
  const heading = isReady ? title : `${formatCount(problems.length, 'thing')} to fix`;
  useAnnouncement(heading);

  return (
    <Screen title="Readiness">
      <View style={styles.summary}>
        <HaloIcon
          icon={isReady ? 'verified-user' : 'warning'}
          tone={isReady ? 'success' : 'warning'}
          variant="tinted"
          size={72}
        />
        <AppText variant="titleSmall" align="center">
          {heading}
        </AppText>
        <AppText color="textSecondary" align="center">
          {isReady
            ? 'Home will tell you if anything changes.'
            : 'Sort these out now, before you need Holdfast.'}
        </AppText>
      </View>
      <ReadinessSection title="Needs attention" tone="warning" items={problems} />
      <ReadinessSection
        title="Recommended"
        tone="info"
        items={items.filter(item => item.status === 'optional')}
      />
      <ReadinessSection
        title="Working"
        tone="success"
        items={items.filter(item => item.status === 'ok')}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  summary: { gap: spacing.sm, paddingBottom: spacing.sm },
});
