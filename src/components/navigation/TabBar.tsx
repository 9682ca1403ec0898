import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';
import { Platform, StyleSheet, View, type ViewProps } from 'react-native';

import { fonts, PINNED_TEXT_MAX_FONT_SCALE, radii, spacing, useAppTheme } from '../../theme';
import { AppText, Touchable } from '../common';

const ICON_SIZE = 24;

/** iOS maps neither `tablist` nor `tab` to a trait, and only iOS accepts `tabbar`. */
const BAR_ROLE_PROPS = Platform.select<ViewProps>({
  ios: { accessibilityRole: 'tabbar' },
  default: { role: 'tablist' },
});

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
      {...BAR_ROLE_PROPS}
      // View flattening would move the tabs out of the view that has the role.
      collapsable={false}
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
        const label = options?.title ?? route.name;
        const isFocused = index === state.index;
        const color = isFocused ? colors.primary : colors.textSecondary;

        return (
          <Touchable
            key={route.key}
            role="tab"
            aria-selected={isFocused}
            // The label can't grow much, so with large text iOS magnifies it on a long press.
            accessibilityShowsLargeContentViewer
            accessibilityLargeContentTitle={label}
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
              {label}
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
