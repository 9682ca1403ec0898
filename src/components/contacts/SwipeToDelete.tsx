import { useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import Swipeable, { type SwipeableMethods } from 'react-native-gesture-handler/ReanimatedSwipeable';
import Animated, { useAnimatedStyle, type SharedValue } from 'react-native-reanimated';
import { PINNED_TEXT_MAX_FONT_SCALE, radii, spacing, useAppTheme } from '../../theme';
import { AppText, Icon, Touchable } from '../common';

interface DeleteActionProps {
  progress: SharedValue<number>;
  onPress: () => void;
}

/** Hidden from screen readers, which use the row's accessibility action instead. */
function DeleteAction({ progress, onPress }: DeleteActionProps): ReactElement {
  const { colors } = useAppTheme();
  const fadeStyle = useAnimatedStyle(() => ({ opacity: Math.min(progress.value, 1) }));

  return (
    <Animated.View aria-hidden style={fadeStyle}>
      <Touchable
        tabIndex={-1}
        onPress={onPress}
        style={[styles.action, { backgroundColor: colors.danger.solid }]}
      >
        <Icon name="delete" color="onSolid" />
        <AppText variant="chip" color="onSolid" maxFontSizeMultiplier={PINNED_TEXT_MAX_FONT_SCALE}>
          Delete
        </AppText>
      </Touchable>
    </Animated.View>
  );
}

interface SwipeToDeleteProps {
  isEnabled: boolean;
  onDelete: () => void;
  /** `isOpen` is true from the start of a swipe until the row has closed. */
  children: (isOpen: boolean) => ReactNode;
}

export function SwipeToDelete({ isEnabled, onDelete, children }: SwipeToDeleteProps): ReactElement {
  const [isOpen, setIsOpen] = useState(false);

  function renderAction(
    progress: SharedValue<number>,
    _translation: SharedValue<number>,
    swipeable: SwipeableMethods,
  ): ReactElement {
    return (
      <DeleteAction
        progress={progress}
        onPress={() => {
          swipeable.close();
          onDelete();
        }}
      />
    );
  }

  return (
    <Swipeable
      enabled={isEnabled}
      overshootRight={false}
      renderRightActions={renderAction}
      onSwipeableOpenStartDrag={() => setIsOpen(true)}
      onSwipeableClose={() => setIsOpen(false)}
      containerStyle={styles.container}
    >
      {children(isOpen)}
    </Swipeable>
  );
}

const styles = StyleSheet.create({
  // Lets the row slide across the list's padding, and keeps its shadow.
  container: { overflow: 'visible' },
  action: {
    flex: 1,
    width: 84,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    marginLeft: spacing.sm,
    borderRadius: radii.card,
  },
});
