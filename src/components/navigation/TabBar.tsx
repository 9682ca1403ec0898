import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { fonts, PINNED_TEXT_MAX_FONT_SCALE, radii, spacing, useAppTheme } from '../../theme';
import { AppText, Touchable } from '../common';

const ICON_SIZE = 24;

type TabRoute = BottomTabBarProps['state']['routes'][number];

export function TabBar({
  state,
  descriptors,
  navigation,
  insets,
}: BottomTabBarProps): ReactElement {
  const { colors } = useAppTheme();

  function selectTab(route: TabRoute, isFocused: boolean): void {
    const event = navigation.emit({ type: 'tabPress', target: route.key, canPreventDefault: true });
    if (!isFocused && !event.defaultPrevented) {
      navigation.navigate(route.name, route.params);
    }
  }

  return (
    <View
      role="tablist"
      style={[
        styles.bar,
        {
          paddingBottom: insets.bottom,
          backgroundColor: colors.surface,
          borderTopColor: colors.border,
        },
      ]}
    >
      {state.routes.map((route, index) => {
        const options = descriptors[route.key]?.options;
        const isFocused = index === state.index;
        const color = isFocused ? colors.primary : colors.textSecondary;

        return (
          <Touchable
            key={route.key}
            role="tab"
            aria-selected={isFocused}
            onPress={() => selectTab(route, isFocused)}
            style={styles.tab}
          >
            {isFocused && <View style={[styles.indicator, { backgroundColor: color }]} />}
            {options?.tabBarIcon?.({ focused: isFocused, color, size: ICON_SIZE })}
            <AppText
              variant="chip"
              maxFontSizeMultiplier={PINNED_TEXT_MAX_FONT_SCALE}
              style={[{ color }, !isFocused && styles.inactiveLabel]}
            >
              {options?.title ?? route.name}
            </AppText>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', borderTopWidth: 1 },
  tab: { flex: 1, alignItems: 'center', gap: 2, paddingTop: 10, paddingBottom: spacing.sm },
  indicator: { position: 'absolute', top: -1, width: 40, height: 3, borderRadius: radii.pill },
  inactiveLabel: { fontFamily: fonts.medium },
});
