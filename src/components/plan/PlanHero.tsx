import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Entitlement } from '../../api/types';
import { useNow } from '../../hooks/useNow';
import { radii, spacing } from '../../theme';
import { PLAN_LABELS } from '../../utils/labels';
import { describeExpiry } from '../../utils/plans';
import { AppText, Gradient, Icon } from '../common';

const BENEFITS = [
  'Unlimited text alerts',
  'Unlimited automated calls',
  'See when each one arrives',
];

/** For a user who has had a paid plan. It leaves room for the banner about its end. */
const SHORT_BENEFITS = ['Unlimited texts and calls'];

export function PlanHero({ entitlement }: { entitlement: Entitlement }): ReactElement {
  const nowMs = useNow(60_000);
  const isFree = entitlement.plan === 'free';
  const expiry = isFree ? null : describeExpiry(entitlement, nowMs);
  const benefits = isFree && entitlement.expiresAt === null ? BENEFITS : SHORT_BENEFITS;

  return (
    <Gradient name="brand" direction="diagonal" style={styles.hero}>
      <AppText variant="overline" color="onSolid">
        {isFree ? 'You’re on Free · email only' : 'Your plan'}
      </AppText>
      <View style={styles.heading}>
        <AppText variant="titleSmall" color="onSolid">
          {isFree ? 'A call gets noticed when an email doesn’t' : PLAN_LABELS[entitlement.plan]}
        </AppText>
        {expiry !== null && <AppText color="onSolid">{expiry}</AppText>}
      </View>
      {benefits.map(benefit => (
        <View key={benefit} style={styles.benefit}>
          <Icon name="check-circle" size={20} color="onSolid" />
          <AppText color="onSolid" style={styles.benefitText}>
            {benefit}
          </AppText>
        </View>
      ))}
    </Gradient>
  );
}

const styles = StyleSheet.create({
  hero: { gap: spacing.sm, padding: spacing.lg + spacing.xs, borderRadius: radii.card },
  heading: { marginBottom: spacing.xs },
  benefit: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  benefitText: { flex: 1 },
});
