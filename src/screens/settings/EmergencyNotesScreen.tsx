import { yupResolver } from '@hookform/resolvers/yup';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import Toast from 'react-native-toast-message';
import { object } from 'yup';
import { Banner, Button, FormTextField, Screen } from '../../components/common';
import { showFormError } from '../../hooks/showError';
import { useDiscardPrompt } from '../../hooks/useDiscardPrompt';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { selectUser } from '../../store/session/sessionSlice';
import { updateUser } from '../../store/session/userThunks';
import { MAX_TEXT_LENGTH, textSchema } from '../../utils/fieldSchemas';

const schema = object({
  medicalNotes: textSchema,
  homeAddress: textSchema,
  accessNotes: textSchema,
});

const FIELDS = [
  { name: 'medicalNotes', label: 'Medical notes', hint: 'Conditions, allergies and medicines.' },
  { name: 'homeAddress', label: 'Home address', hint: 'With the floor or flat number.' },
  { name: 'accessNotes', label: 'Getting in', hint: 'Who has a key, a door code, any pets.' },
] as const;

export function EmergencyNotesScreen(): ReactElement {
  const dispatch = useAppDispatch();
  const user = useAppSelector(selectUser);
  const form = useForm({
    resolver: yupResolver(schema),
    defaultValues: {
      medicalNotes: user?.medicalNotes ?? '',
      homeAddress: user?.homeAddress ?? '',
      accessNotes: user?.accessNotes ?? '',
    },
  });
  const { discardPrompt, leaveScreen } = useDiscardPrompt(form.formState.isDirty);

  const submitForm = form.handleSubmit(async values => {
    try {
      await dispatch(updateUser(values));
      Toast.show({ type: 'success', text1: 'Notes saved' });
      leaveScreen();
    } catch (error) {
      showFormError(error, form);
    }
  });

  return (
    <Screen
      title="Emergency notes"
      footer={
        <Button label="Save notes" isLoading={form.formState.isSubmitting} onPress={submitForm} />
      }
    >
      <Banner
        icon="lock"
        title="Private until you need help"
        body="Your contacts see these notes on the alert page, and only while a real alert is active. A test never shows them."
      />
      {FIELDS.map(field => (
        <FormTextField
          key={field.name}
          control={form.control}
          multiline
          characterLimit={MAX_TEXT_LENGTH}
          {...field}
        />
      ))}
      {discardPrompt}
    </Screen>
  );
}
