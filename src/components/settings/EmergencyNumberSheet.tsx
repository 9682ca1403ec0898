import { yupResolver } from '@hookform/resolvers/yup';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import Toast from 'react-native-toast-message';
import { object } from 'yup';
import { showError } from '../../hooks/showError';
import { useStoreDispatch } from '../../store/hooks';
import { changeEmergencyNumber } from '../../store/region/regionThunks';
import { emergencyNumberSchema } from '../../utils/forms/fieldSchemas';
import { AppText, BottomSheet, Button, FormTextField, type ButtonProps } from '../common';

const schema = object({ emergencyNumber: emergencyNumberSchema });

interface EmergencyNumberSheetProps {
  title: string;
  body: string;
  defaultNumber: string;
  secondaryAction?: ButtonProps;
  onClose: () => void;
}

/** Mount it only while it is open, so that each opening starts from `defaultNumber`. */
export function EmergencyNumberSheet({
  title,
  body,
  defaultNumber,
  secondaryAction,
  onClose,
}: EmergencyNumberSheetProps): ReactElement {
  const dispatch = useStoreDispatch();
  const form = useForm({
    resolver: yupResolver(schema),
    defaultValues: { emergencyNumber: defaultNumber },
  });

  const submitForm = form.handleSubmit(async ({ emergencyNumber }) => {
    // The sheet would cover the PIN prompt.
    onClose();
    try {
      await dispatch(changeEmergencyNumber(emergencyNumber));
      Toast.show({ type: 'success', text1: `Your emergency number is ${emergencyNumber}` });
    } catch (error) {
      showError(error);
    }
  });

  return (
    <BottomSheet isVisible title={title} onClose={onClose}>
      <AppText color="textSecondary">{body}</AppText>
      <FormTextField
        control={form.control}
        name="emergencyNumber"
        label="Number to call"
        icon="call"
        inputMode="tel"
        autoComplete="off"
        selectTextOnFocus
        onSubmitEditing={submitForm}
      />
      <Button label="Use this number" onPress={submitForm} />
      {secondaryAction && <Button variant="secondary" {...secondaryAction} />}
    </BottomSheet>
  );
}
