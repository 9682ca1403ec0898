import type { ReactElement } from 'react';

import { ListRow, type ListRowProps } from './ListRow';
import { Toggle } from './Toggle';

interface SwitchRowProps extends Omit<ListRowProps, 'onPress' | 'accessory' | 'hasChevron'> {
  value: boolean;
  onValueChange: (value: boolean) => void;
}

/** A row that is one switch: a press anywhere on it inverts `value`. */
export function SwitchRow({ value, onValueChange, ...rowProps }: SwitchRowProps): ReactElement {
  return (
    <ListRow
      role="switch"
      aria-checked={value}
      accessory={<Toggle value={value} />}
      onPress={() => onValueChange(!value)}
      {...rowProps}
    />
  );
}
