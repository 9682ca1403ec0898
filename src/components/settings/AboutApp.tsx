import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useServices } from '../../services/ServicesContext';
import { spacing } from '../../theme';
import { AppText, Logo } from '../common';

export function AboutApp(): ReactElement {
  const { appVersion } = useServices().device;

  return (
    <View style={styles.container}>
      <Logo />
      <AppText variant="label" align="center">{`Holdfast ${appVersion}`}</AppText>
      <AppText variant="caption" color="textSecondary" align="center">
        Holdfast alerts your personal contacts only. It doesn’t contact the emergency services.
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    alignItems: 'center',
    gap: spacing.sm,
    paddingVertical: spacing.lg,
    paddingHorizontal: spacing.xxl,
  },
});
