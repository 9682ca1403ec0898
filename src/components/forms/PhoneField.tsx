import type { ReactElement } from 'react';
import { useWatch, type Control, type FieldPath, type FieldValues } from 'react-hook-form';
import { useCountryCode } from '../../hooks/useCountryCode';
import { useStoreSelector } from '../../store/hooks';
import { describeTypedPhone, suggestCallingCode } from '../../utils/forms/phoneNumbers';
import { getTimeZoneCountryCode } from '../../utils/region/countries';
import { FormTextField, type TextFieldProps } from '../common';

interface PhoneFieldProps<Values extends FieldValues> extends TextFieldProps {
  control: Control<Values>;
  name: FieldPath<Values>;
}

/** Replaces `hint` with notes on how the typed number is read, if there are any. */
export function PhoneField<Values extends FieldValues>({
  hint,
  ...fieldProps
}: PhoneFieldProps<Values>): ReactElement {
  const text: string = useWatch({ control: fieldProps.control, name: fieldProps.name });
  const countryCode = useCountryCode();
  // The time zone follows a traveller on both platforms. The country that iOS reports doesn't.
  const timeZone = useStoreSelector(state => state.region.detected?.timeZone);
  const visitedCountryCode = timeZone ? getTimeZoneCountryCode(timeZone) : null;
  const notes = [
    describeTypedPhone(text, countryCode),
    suggestCallingCode(text, countryCode, visitedCountryCode),
  ].filter(note => note !== null);

  return (
    <FormTextField icon="call" inputMode="tel" hint={notes.join('\n') || hint} {...fieldProps} />
  );
}
