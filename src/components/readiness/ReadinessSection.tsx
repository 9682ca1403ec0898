import type { ReactElement } from 'react';
import { useAction } from '../../hooks/useAction';
import { enablePermission } from '../../store/device/permissionThunks';
import { useStoreDispatch } from '../../store/hooks';
import { screenRequested } from '../../store/navigation/navigationSlice';
import type { Tone } from '../../theme';
import type { ReadinessFix, ReadinessItem } from '../../utils/readiness/types';
import { Icon, ListGroup, ListRow, SectionHeader } from '../common';

interface ReadinessSectionProps {
  title: string;
  tone: Tone;
  items: ReadinessItem[];
}

export function ReadinessSection({
  title,
  tone,
  items,
}: ReadinessSectionProps): ReactElement | null {
  const dispatch = useStoreDispatch();
  const applyFix = useAction(async (fix: ReadinessFix) => {
    if ('screen' in fix) {
      dispatch(screenRequested(fix.screen));
    } else {
      await dispatch(enablePermission(fix.permission));
    }
  });

  if (items.length === 0) {
    return null;
  }
  return (
    <>
      <SectionHeader title={title} />
      <ListGroup>
        {items.map(({ fix, ...item }) => (
          <ListRow
            key={item.id}
            icon={item.icon}
            iconTone={tone}
            title={item.title}
            subtitle={item.body}
            onPress={fix && (() => applyFix.runAction(fix))}
            accessory={
              item.status === 'ok' ? <Icon name="check-circle" color="success" /> : undefined
            }
          />
        ))}
      </ListGroup>
    </>
  );
}
