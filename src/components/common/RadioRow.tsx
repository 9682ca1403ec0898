import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { radii, useAppTheme } from '../../theme';
import { Icon } from './Icon';
import { ListRow, type ListRowProps } from './ListRow';

interface RadioRowProps extends Omit<ListRowProps, 'accessory' | 'hasChevron'> {
  isSelected: boolean;
  onPress: () => void;
  /** A `row` belongs in a `ListGroup`. A `card` has its own border and shows no `icon`. */
  variant?: 'row' | 'card';
}

export function RadioRow({
  isSelected,
  variant = 'row',
  style,
  ...rowProps
}: RadioRowProps): ReactElement {
  const { colors } = useAppTheme();
  const indicator = isSelected ? (
    <Icon name="radio-button-checked" color="primary" />
  ) : (
    <Icon name="radio-button-unchecked" />
  );

  if (variant === 'row') {
    return (
      <ListRow
        role="radio"
        aria-checked={isSelected}
        accessory={indicator}
        style={style}
        {...rowProps}
      />
    );
  }

  // The shadow thickens the selected border without moving the content.
  const colorStyle = isSelected
    ? {
        backgroundColor: colors.info.fill,
        borderColor: colors.primary,
        boxShadow: `0 0 0 1px ${colors.primary}`,
      }
    : { backgroundColor: colors.surface, borderColor: colors.border };

  return (
    <ListRow
      role="radio"
      aria-checked={isSelected}
      leading={indicator}
      hasChevron={false}
      style={[styles.card, colorStyle, style]}
      {...rowProps}
    />
  );
}

const styles = StyleSheet.create({
  card: { borderRadius: radii.card, borderWidth: 1 },
});
