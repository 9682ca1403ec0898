import { yupResolver } from '@hookform/resolvers/yup';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { Keyboard } from 'react-native';
import Toast from 'react-native-toast-message';
import { object } from 'yup';
import { showFormError } from '../../hooks/showError';
import { useDiscardPrompt } from '../../hooks/useDiscardPrompt';
import { useAppDispatch } from '../../store/hooks';
import type { PairedButton } from '../../store/triggers/PairedButton';
import { renameButton } from '../../store/triggers/triggersThunks';
import { nameSchema } from '../../utils/fieldSchemas';
import { Button, FormTextField } from '../common';

const schema = object({ name: nameSchema });

interface ButtonNameFormProps {
  button: PairedButton;
  /** A removal closes the screen without asking about an unsaved name. */
  isRemoving: boolean;
}

export function ButtonNameForm({ button, isRemoving }: ButtonNameFormProps): ReactElement {
  const dispatch = useAppDispatch();
  const form = useForm({ resolver: yupResolver(schema), defaultValues: { name: button.name } });
  const { isDirty, isSubmitting } = form.formState;
  const { discardPrompt } = useDiscardPrompt(isDirty && !isRemoving);

  const submitForm = form.handleSubmit(async ({ name }) => {
    Keyboard.dismiss();
    try {
      await dispatch(renameButton(button.id, name));
      form.reset({ name });
      Toast.show({ type: 'success', text1: 'Name saved' });
    } catch (error) {
      showFormError(error, form);
    }
  });

  return (
    <>
      <FormTextField
        control={form.control}
        name="name"
        label="Name"
        icon="edit"
        autoComplete="off"
        enterKeyHint="done"
        onSubmitEditing={submitForm}
      />
      {isDirty && <Button label="Save name" isLoading={isSubmitting} onPress={submitForm} />}
      {discardPrompt}
    </>
  );
}
