import type { ReactElement } from 'react';
import ModalDateTimePicker from 'react-native-modal-datetime-picker';
import type { DateTimePickerProps } from './DeviceViews';

export function DateTimePicker({ value, isDark, ...props }: DateTimePickerProps): ReactElement {
  return (
    <ModalDateTimePicker
      {...props}
      date={value}
      isDarkModeEnabled={isDark}
      themeVariant={isDark ? 'dark' : 'light'}
    />
  );
}
