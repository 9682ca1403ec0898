import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { selectEntitlement, selectPlan } from '../../store/entitlement/entitlementSlice';
import { useStoreSelector } from '../../store/hooks';
import { PINNED_TEXT_MAX_FONT_SCALE, sizes, spacing } from '../../theme';
import { PLAN_LABELS } from '../../utils/labels';
import { AppText, Chip, Logo, Touchable } from '../common';

export function HomeHeader(): ReactElement {
  const navigation = useNavigation();
  const isPlanKnown = useStoreSelector(selectEntitlement) !== null;
  const plan = useStoreSelector(selectPlan);
  const label = PLAN_LABELS[plan];
  const isPaid = plan !== 'free';

  return (
    <View style={styles.header}>
      <View style={styles.wordmark}>
        <Logo />
        <AppText variant="titleSmall" maxFontSizeMultiplier={PINNED_TEXT_MAX_FONT_SCALE}>
          Holdfast
        </AppText>
      </View>
      {isPlanKnown && (
        <Touchable
          aria-label={`Plan: ${label}`}
          onPress={() => navigation.navigate('Plan')}
          style={styles.badge}
        >
          <Chip
            label={label}
            tone={isPaid ? 'info' : 'neutral'}
            icon={isPaid ? 'workspace-premium' : undefined}
            maxFontScale={PINNED_TEXT_MAX_FONT_SCALE}
          />
        </Touchable>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
  },
  wordmark: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    minHeight: sizes.touchTarget,
  },
  badge: { maxWidth: '100%', alignItems: 'flex-end', justifyContent: 'center' },
});
