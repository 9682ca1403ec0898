import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View, type ViewProps } from 'react-native';

import { useIsNarrowWindow } from '../../hooks/useIsNarrowWindow';
import { sizes, spacing, type Tone } from '../../theme';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { IconTile } from './IconTile';
import { Touchable } from './Touchable';

/** `trailing` wraps when it would leave the text less than this many points. */
const MIN_TEXT_WIDTH = 96;

export interface ListRowProps extends ViewProps {
  title: string;
  /** A chip next to the title. */
  titleBadge?: ReactNode;
  subtitle?: string;
  /** Omitted in a narrow window, where it would make long words break. */
  icon?: IconName;
  iconTone?: Tone;
  /** Replaces the icon tile, for example with an `Avatar`. */
  leading?: ReactNode;
  /** A chip or a value. It wraps below the text when the row is too narrow for both. */
  trailing?: ReactNode;
  /** A fixed-size control at the end of the row, in place of the chevron. */
  accessory?: ReactNode;
  hasChevron?: boolean;
  isDestructive?: boolean;
  isDisabled?: boolean;
  onPress?: () => void;
}

export function ListRow({
  title,
  titleBadge,
  subtitle,
  icon,
  iconTone,
  leading,
  trailing,
  accessory,
  onPress,
  hasChevron = onPress !== undefined,
  isDestructive = false,
  isDisabled,
  children,
  style,
  ...viewProps
}: ListRowProps): ReactElement {
  const { fontScale } = useWindowDimensions();
  const isNarrowWindow = useIsNarrowWindow();
  const iconTile = icon && !isNarrowWindow && (
    <IconTile icon={icon} tone={isDestructive ? 'danger' : iconTone} />
  );
  const content = (
    <>
      {leading ?? iconTile}
      <View style={styles.content}>
        <View style={[styles.text, { flexBasis: MIN_TEXT_WIDTH * fontScale }]}>
          <View style={styles.titleRow}>
            <AppText
              variant="rowTitle"
              color={isDestructive ? 'danger' : 'text'}
              style={styles.title}
            >
              {title}
            </AppText>
            {titleBadge}
          </View>
          {subtitle ? (
            <AppText variant="caption" color="textSecondary">
              {subtitle}
            </AppText>
          ) : null}
          {children}
        </View>
        {trailing}
      </View>
      {accessory ?? (hasChevron && <Icon name="chevron-right" />)}
    </>
  );

  if (onPress) {
    return (
      <Touchable
        onPress={onPress}
        isDisabled={isDisabled}
        style={[styles.row, style]}
        {...viewProps}
      >
        {content}
      </Touchable>
    );
  }
  return (
    <View
      accessible={!trailing && !accessory && !children}
      style={[styles.row, style]}
      {...viewProps}
    >
      {content}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: sizes.control,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
  content: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.sm,
    rowGap: spacing.xs,
  },
  text: { flexGrow: 1, flexShrink: 1, gap: 2 },
  titleRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.sm,
    rowGap: spacing.xs,
  },
  title: { flexShrink: 1 },
});
