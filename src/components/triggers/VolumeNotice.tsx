import { useEffect, useState, type ReactElement } from 'react';
import { useServices } from '../../services/ServicesContext';
import { selectIsForeground } from '../../store/device/deviceSlice';
import { useStoreSelector } from '../../store/hooks';
import { getUndetectableKey } from '../../utils/triggers/triplePress';
import { Banner } from '../common';

/** iOS can report a level of 0 until the subscription has activated the audio session. */
const LEVEL_READ_DELAY_MS = 500;

const NOTICES = {
  up: {
    icon: 'volume-up',
    title: 'Use volume down',
    body: 'The volume is too high to detect three presses of volume up.',
  },
  down: {
    icon: 'volume-mute',
    title: 'Use volume up',
    body: 'The volume is too low to detect three presses of volume down.',
  },
} as const;

function useVolumeLevel(): number | null {
  const { volume } = useServices();
  const isForeground = useStoreSelector(selectIsForeground);
  const [level, setLevel] = useState<number | null>(null);

  // Changes in the background aren't reported, so each return reads the level again.
  useEffect(() => {
    if (isForeground) {
      const unsubscribe = volume.onLevelChange(setLevel);
      const timeout = setTimeout(() => {
        void volume.getLevel().then(setLevel);
      }, LEVEL_READ_DELAY_MS);
      return () => {
        clearTimeout(timeout);
        unsubscribe();
      };
    }
  }, [isForeground, volume]);

  return level;
}

/** Appears near either end of the volume range, where one key's presses go unreported. */
export function VolumeNotice(): ReactElement | null {
  const level = useVolumeLevel();
  const key = level === null ? null : getUndetectableKey(level);

  return key && <Banner {...NOTICES[key]} />;
}
