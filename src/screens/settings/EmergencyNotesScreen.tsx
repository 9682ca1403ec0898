import { yupResolver } from '@hookform/resolvers/yup';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import Toast from 'react-native-toast-message';
import { object } from 'yup';
import { Banner, Button, FormTextField, Screen } from '../../components/common';
import { createSubmitHandler } from '../../hooks/createSubmitHandler';
import { useDiscardPrompt } from '../../hooks/useDiscardPrompt';
import { useStoreDispatch, useStoreSelector } from '../../store/hooks';
import { selectUser } from '../../store/session/sessionSlice';
import { updateUser } from '../../store/session/userThunks';
import { MAX_TEXT_LENGTH, textSchema } from '../../utils/forms/fieldSchemas';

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
  const dispatch = useStoreDispatch();
  const user = useStoreSelector(selectUser);
  const form = useForm({
    resolver: yupResolver(schema),
    defaultValues: {
      medicalNotes: user?.medicalNotes ?? '',
      homeAddress: user?.homeAddress ?? '',
      accessNotes: user?.accessNotes ?? '',
    },
  });
  const { discardPrompt, leaveScreen } = useDiscardPrompt(form.formState.isDirty);

  const submitForm = createSubmitHandler(form, async values => {
    await dispatch(updateUser(values));
    Toast.show({ type: 'success', text1: 'Notes saved' });
    leaveScreen();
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
        body="Contacts see these only during a real alert, never in a test."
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
