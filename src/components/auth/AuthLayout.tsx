import { useEffect, useRef, type ReactElement, type ReactNode } from 'react';
import { Keyboard, KeyboardAvoidingView, StyleSheet, View, type ScrollView } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useHasLargeText } from '../../hooks/useHasLargeText';
import { useIsTallWindow } from '../../hooks/useIsTallWindow';
import { gradients, radii, spacing, useAppTheme } from '../../theme';
import { AppText, FocusedStatusBar, FormScrollView, Gradient, Logo } from '../common';

function Brand(): ReactElement {
  const isTall = useIsTallWindow();

  return (
    <View style={isTall ? styles.tallBrand : styles.compactBrand}>
      <Logo size={isTall ? 84 : 32} variant="onSolid" />
      <AppText variant="title" color="onSolid" style={isTall && styles.largeWordmark}>
        Holdfast
      </AppText>
      {isTall && (
        <AppText color="onSolid" align="center">
          One press tells the people you trust.
        </AppText>
      )}
    </View>
  );
}

interface AuthLayoutProps {
  title: string;
  children: ReactNode;
}

/** The brand above a sheet that holds a form. The keyboard scrolls the brand out of view. */
export function AuthLayout({ title, children }: AuthLayoutProps): ReactElement {
  const { colors } = useAppTheme();
  const insets = useSafeAreaInsets();
  const scrollRef = useRef<ScrollView>(null);
  const sheetOffsetRef = useRef(0);
  const hasLargeText = useHasLargeText();

  useEffect(() => {
    // With large text, scrolling to the sheet's top can put the focused field behind the keyboard.
    if (hasLargeText) {
      return;
    }
    const subscription = Keyboard.addListener('keyboardDidShow', () =>
      scrollRef.current?.scrollTo({ y: sheetOffsetRef.current }),
    );
    return () => subscription.remove();
  }, [hasLargeText]);

  return (
    <KeyboardAvoidingView
      behavior="padding"
      style={[styles.fill, { backgroundColor: colors.surface }]}
    >
      <FocusedStatusBar barStyle="light-content" />
      <View style={{ height: insets.top, backgroundColor: gradients.brand[0] }} />
      <FormScrollView
        scrollRef={scrollRef}
        bounces={false}
        contentContainerStyle={[styles.content, { paddingBottom: insets.bottom }]}
      >
        <Gradient name="brand" style={styles.hero}>
          <Brand />
        </Gradient>
        <View
          onLayout={({ nativeEvent }) => {
            sheetOffsetRef.current = nativeEvent.layout.y;
          }}
          style={[styles.sheet, { backgroundColor: colors.surface }]}
        >
          <AppText variant="titleSmall">{title}</AppText>
          {children}
        </View>
      </FormScrollView>
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  content: { flexGrow: 1 },
  hero: { flexGrow: 1, justifyContent: 'center', paddingBottom: radii.sheet },
  tallBrand: { alignItems: 'center', gap: spacing.xs, padding: spacing.xl },
  compactBrand: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    padding: spacing.md,
  },
  largeWordmark: { marginTop: spacing.md, fontSize: 34, lineHeight: 42 },
  sheet: {
    gap: spacing.md,
    marginTop: -radii.sheet,
    padding: spacing.xl,
    paddingBottom: spacing.sm,
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
  },
});
