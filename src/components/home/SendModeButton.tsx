import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useStoreSelector } from '../../store/hooks';
import { selectSettings } from '../../store/settings/alertSettingsSlice';
import { spacing } from '../../theme';
import { SEND_MODE_LABELS } from '../../utils/labels';
import { Chip, Touchable } from '../common';

export function SendModeButton(): ReactElement | null {
  const navigation = useNavigation();
  const mode = useStoreSelector(state => selectSettings(state)?.mode);
  if (mode === undefined) {
    return null;
  }
  const { label, icon } = SEND_MODE_LABELS[mode];

  return (
    <Touchable
      aria-label={`Send mode: ${label}`}
      onPress={() => navigation.navigate('AlertSettings')}
      style={styles.button}
    >
      <Chip label={label} icon={icon} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    justifyContent: 'center',
    paddingVertical: spacing.md,
    marginTop: -spacing.xs,
    marginBottom: -spacing.sm,
  },
});
