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
import { ScrollView, type ScrollViewProps, type View } from 'react-native';

import { spacing } from '../../theme';

interface Viewport {
  scrollRef: RefObject<ScrollView | null>;
  offsetRef: RefObject<number>;
  height: number;
}

const ViewportContext = createContext<Viewport | null>(null);

interface FormScrollViewProps extends Omit<ScrollViewProps, 'onScroll'> {
  scrollRef?: RefObject<ScrollView | null>;
}

/** A scroll view whose fields can bring their error into view, with `useScrollToError`. */
export function FormScrollView({
  scrollRef: parentScrollRef,
  onLayout,
  ...scrollProps
}: FormScrollViewProps): ReactElement {
  const ownScrollRef = useRef<ScrollView>(null);
  const scrollRef = parentScrollRef ?? ownScrollRef;
  const offsetRef = useRef(0);
  const [height, setHeight] = useState(0);
  const viewport = useMemo(() => ({ scrollRef, offsetRef, height }), [scrollRef, height]);

  return (
    <ViewportContext value={viewport}>
      <ScrollView
        ref={scrollRef}
        keyboardShouldPersistTaps="handled"
        scrollEventThrottle={16}
        onScroll={event => (offsetRef.current = event.nativeEvent.contentOffset.y)}
        onLayout={event => {
          setHeight(event.nativeEvent.layout.height);
          onLayout?.(event);
        }}
        {...scrollProps}
      />
    </ViewportContext>
  );
}

/**
 * Returns the ref for a field's container, whose bottom edge stays in view while `error` is set.
 * The system scrolls only to the input, which can leave the error below it behind the keyboard.
 */
export function useScrollToError(error: string | undefined): RefObject<View | null> {
  const viewport = useContext(ViewportContext);
  const fieldRef = useRef<View>(null);

  useEffect(() => {
    if (!error || !viewport) {
      return;
    }
    const { scrollRef, offsetRef, height } = viewport;
    scrollRef.current?.getNativeScrollRef()?.measureInWindow((_viewportX, viewportY) => {
      fieldRef.current?.measureInWindow((_fieldX, fieldY, _fieldWidth, fieldHeight) => {
        const hiddenHeight = fieldY + fieldHeight + spacing.sm - (viewportY + height);
        if (hiddenHeight > 0) {
          scrollRef.current?.scrollTo({ y: offsetRef.current + hiddenHeight });
        }
      });
    });
  }, [error, viewport]);

  return fieldRef;
}
