import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { radii, spacing, useAppTheme } from '../../theme';
import type { TriggerStatus } from '../../utils/triggers/buttonStatus';
import type { LockedSupport, TriggerMethod } from '../../utils/triggers/TriggerGuide';
import { AppText, Card, Chip } from '../common';

/** At the default text size. */
const STEP_NUMBER_SIZE_PT = 24;

const LOCKED_SUPPORT_LABELS: Record<LockedSupport, TriggerStatus> = {
  yes: { label: 'Works while locked', tone: 'success', icon: 'lock' },
  usually: { label: 'Usually works locked', tone: 'info', icon: 'lock' },
  no: { label: 'Needs unlocking', tone: 'neutral', icon: 'lock-open' },
};

export function MethodCard({ method }: { method: TriggerMethod }): ReactElement {
  const { colors } = useAppTheme();
  const size = STEP_NUMBER_SIZE_PT * useWindowDimensions().fontScale;

  return (
    <Card style={styles.card}>
      <View style={styles.header}>
        <AppText role="heading" variant="rowTitle" style={styles.title}>
          {method.title}
        </AppText>
        <Chip {...LOCKED_SUPPORT_LABELS[method.worksWhileLocked]} />
      </View>
      {method.steps.map((step, index) => (
        <View key={step} accessible style={styles.step}>
          <View
            style={[
              styles.stepNumber,
              { width: size, height: size, backgroundColor: colors.info.fill },
            ]}
          >
            <AppText variant="chip" color="info">
              {index + 1}
            </AppText>
          </View>
          <AppText style={styles.stepText}>{step}</AppText>
        </View>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.md },
  header: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: spacing.sm },
  title: { flexGrow: 1, flexShrink: 1 },
  step: { flexDirection: 'row', alignItems: 'flex-start', gap: spacing.md },
  stepNumber: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
  },
  stepText: { flex: 1, paddingTop: 1 },
});
