import { useIsFocused } from '@react-navigation/native';
import { useEffect, useRef, type RefObject } from 'react';
import type { ScrollView } from 'react-native';
import { selectIsForeground } from '../../store/device/deviceSlice';
import { useStoreSelector } from '../../store/hooks';

/** Scrolls to the top whenever the user comes back, from another screen or another app. */
export function useScrollToTopOnReturn(): RefObject<ScrollView | null> {
  const scrollRef = useRef<ScrollView>(null);
  const isFocused = useIsFocused();
  const isForeground = useStoreSelector(selectIsForeground);

  useEffect(() => {
    if (isFocused && isForeground) {
      scrollRef.current?.scrollTo({ y: 0, animated: false });
    }
  }, [isFocused, isForeground]);

  return scrollRef;
}
