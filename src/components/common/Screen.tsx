import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { useContext, useState, type ReactElement, type ReactNode, type RefObject } from 'react';
import {
  KeyboardAvoidingView,
  StyleSheet,
  View,
  type ScrollView,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { spacing, useAppTheme, type GradientName } from '../../theme';
import { FocusedStatusBar } from './FocusedStatusBar';
import { FormScrollView } from './FormScrollView';
import { Gradient } from './Gradient';
import { ScreenHeader } from './ScreenHeader';

interface ScreenProps {
  /** Large inside the tab navigator, and next to a back arrow elsewhere. */
  title?: string;
  headerAction?: ReactNode;
  /** A `StatusHeader`. It extends below the status bar and applies the top inset itself. */
  statusHeader?: ReactNode;
  gradient?: GradientName;
  /** Pinned below the body and above the keyboard. */
  footer?: ReactNode;
  /** With `false`, the body has no padding and its child, usually a list, does the scrolling. */
  isScrollable?: boolean;
  scrollRef?: RefObject<ScrollView | null>;
  contentStyle?: StyleProp<ViewStyle>;
  children?: ReactNode;
}

export function Screen({
  title,
  headerAction,
  statusHeader,
  gradient,
  footer,
  isScrollable = true,
  scrollRef,
  contentStyle,
  children,
}: ScreenProps): ReactElement {
  const { colors, isDark } = useAppTheme();
  const insets = useSafeAreaInsets();
  const isTabScreen = useContext(BottomTabBarHeightContext) !== undefined;
  const [viewportHeight, setViewportHeight] = useState(Infinity);
  const [contentHeight, setContentHeight] = useState(0);
  const isOverflowing = contentHeight - styles.content.paddingBottom > viewportHeight;
  const borderTopColor = isOverflowing && !gradient ? colors.border : 'transparent';
  const hasDarkTop = isDark || Boolean(gradient ?? statusHeader);
  const insetStyle = {
    paddingTop: statusHeader ? 0 : insets.top,
    paddingBottom: isTabScreen ? 0 : insets.bottom,
    paddingLeft: insets.left,
    paddingRight: insets.right,
  };

  return (
    <View style={[styles.fill, insetStyle, { backgroundColor: colors.background }]}>
      <FocusedStatusBar barStyle={hasDarkTop ? 'light-content' : 'dark-content'} />
      {gradient && <Gradient name={gradient} style={StyleSheet.absoluteFill} />}
      {/* An edge-to-edge Android window isn't resized for the keyboard, so it pads as iOS does. */}
      <KeyboardAvoidingView behavior="padding" style={styles.fill}>
        {statusHeader}
        {title !== undefined && (
          <ScreenHeader
            title={title}
            variant={isTabScreen ? 'large' : 'back'}
            action={headerAction}
          />
        )}
        {isScrollable ? (
          <FormScrollView
            scrollRef={scrollRef}
            // A keyboard can then scroll a body that has no controls.
            tabIndex={0}
            onLayout={event => setViewportHeight(event.nativeEvent.layout.height)}
            onContentSizeChange={(_width, height) => setContentHeight(height)}
            contentContainerStyle={[
              screenContentStyle,
              Boolean(statusHeader) && styles.contentBelowStatusHeader,
              contentStyle,
            ]}
          >
            {children}
          </FormScrollView>
        ) : (
          <View style={[styles.fill, contentStyle]}>{children}</View>
        )}
        {footer ? <View style={[styles.footer, { borderTopColor }]}>{footer}</View> : null}
      </KeyboardAvoidingView>
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  content: {
    flexGrow: 1,
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.sm,
    paddingBottom: spacing.lg,
  },
  contentBelowStatusHeader: { paddingTop: spacing.md },
  footer: {
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.sm,
    paddingBottom: spacing.md,
    borderTopWidth: 1,
  },
});

/** The body's padding and gap, for the `contentContainerStyle` of a list that replaces it. */
export const screenContentStyle = styles.content;
