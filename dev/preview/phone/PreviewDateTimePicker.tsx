import { format } from 'date-fns/format';
import { parse } from 'date-fns/parse';
import { useState, type ReactElement } from 'react';
import type { DateTimePickerProps } from '../../../src/services/views/DeviceViews';

const INPUT_FORMATS = { time: 'HH:mm', date: 'yyyy-MM-dd' };
const INPUT_LABELS = { time: 'Time', date: 'Date' };

function showDialog(dialog: HTMLDialogElement | null): void {
  dialog?.showModal();
}

function PickerDialog(props: DateTimePickerProps): ReactElement {
  const { mode, value, minimumDate, maximumDate, isDark, onConfirm, onCancel } = props;
  const inputFormat = INPUT_FORMATS[mode];
  const [text, setText] = useState(format(value, inputFormat));

  return (
    <dialog ref={showDialog} className={isDark ? 'picker dark' : 'picker'} onCancel={onCancel}>
      <form
        onSubmit={event => {
          event.preventDefault();
          onConfirm(parse(text, inputFormat, value));
        }}
      >
        <input
          required
          type={mode}
          aria-label={INPUT_LABELS[mode]}
          value={text}
          min={minimumDate && format(minimumDate, inputFormat)}
          max={maximumDate && format(maximumDate, inputFormat)}
          onChange={event => setText(event.target.value)}
        />
        <button type="submit">Confirm {mode}</button>
        <button type="button" onClick={onCancel}>
          Close picker
        </button>
      </form>
    </dialog>
  );
}

export function PreviewDateTimePicker(props: DateTimePickerProps): ReactElement | null {
  return props.isVisible ? <PickerDialog {...props} /> : null;
}
