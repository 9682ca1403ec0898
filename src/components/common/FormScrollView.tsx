import {
  createContext,
  useContext,
  useEffect,
  useMemo,
  useRef,
  useState,
  type ReactElement,
  type RefObject,
} from 'react';
import {
  ScrollView,
  StyleSheet,
  View,
  type HostInstance,
  type ScrollViewProps,
} from 'react-native';

import { spacing } from '../../theme';

interface Viewport {
  scrollRef: RefObject<ScrollView | null>;
  /** An empty view at the top of the content. */
  originRef: RefObject<View | null>;
  /** A change, as when the keyboard opens, makes the fields measure again. */
  height: number;
}

const ViewportContext = createContext<Viewport | null>(null);

interface FormScrollViewProps extends ScrollViewProps {
  scrollRef?: RefObject<ScrollView | null>;
}

/** A scroll view whose fields can bring their error into view, with `useScrollToError`. */
export function FormScrollView({
  scrollRef: parentScrollRef,
  onLayout,
  children,
  ...scrollProps
}: FormScrollViewProps): ReactElement {
  const ownScrollRef = useRef<ScrollView>(null);
  const scrollRef = parentScrollRef ?? ownScrollRef;
  const originRef = useRef<View>(null);
  const [height, setHeight] = useState(0);
  const viewport = useMemo(() => ({ scrollRef, originRef, height }), [scrollRef, height]);

  return (
    <ViewportContext value={viewport}>
      <ScrollView
        ref={scrollRef}
        keyboardShouldPersistTaps="handled"
        onLayout={event => {
          setHeight(event.nativeEvent.layout.height);
          onLayout?.(event);
        }}
        {...scrollProps}
      >
        <View ref={originRef} style={styles.origin} />
        {children}
      </ScrollView>
    </ViewportContext>
  );
}

function measureEdges(
  view: HostInstance | View | null | undefined,
): Promise<{ top: number; bottom: number }> {
  return new Promise(resolve =>
    view?.measureInWindow((_x, y, _width, height) => resolve({ top: y, bottom: y + height })),
  );
}

async function scrollToBottomEdge(
  field: View | null,
  { scrollRef, originRef }: Viewport,
): Promise<void> {
  const [fieldEdges, viewportEdges, originEdges] = await Promise.all([
    measureEdges(field),
    measureEdges(scrollRef.current?.getNativeScrollRef()),
    measureEdges(originRef.current),
  ]);
  const hiddenHeight = fieldEdges.bottom + spacing.sm - viewportEdges.bottom;
  if (hiddenHeight > 0) {
    scrollRef.current?.scrollTo({ y: viewportEdges.top - originEdges.top + hiddenHeight });
  }
}

/**
 * Returns the ref for a field's container, whose bottom edge stays in view while `error` is set.
 * The system scrolls only to the input, which can leave the error below it behind the keyboard.
 */
export function useScrollToError(error: string | undefined): RefObject<View | null> {
  const viewport = useContext(ViewportContext);
  const fieldRef = useRef<View>(null);

  useEffect(() => {
    if (error && viewport) {
      void scrollToBottomEdge(fieldRef.current, viewport);
    }
  }, [error, viewport]);

  return fieldRef;
}

const styles = StyleSheet.create({
  origin: { position: 'absolute', top: 0 },
});
