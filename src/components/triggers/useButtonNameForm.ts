import { yupResolver } from '@hookform/resolvers/yup';
import { useForm, type Control } from 'react-hook-form';
import { Keyboard } from 'react-native';
import Toast from 'react-native-toast-message';
import { object } from 'yup';
import { createSubmitHandler } from '../../hooks/createSubmitHandler';
import { useStoreDispatch } from '../../store/hooks';
import type { PairedButton } from '../../store/triggers/PairedButton';
import { renameButton } from '../../store/triggers/triggersThunks';
import { nameSchema } from '../../utils/forms/fieldSchemas';

const schema = object({ name: nameSchema });

interface ButtonNameForm {
  control: Control<{ name: string }>;
  isDirty: boolean;
  isSaving: boolean;
  saveName: () => Promise<void>;
}

export function useButtonNameForm(button: PairedButton): ButtonNameForm {
  const dispatch = useStoreDispatch();
  const form = useForm({ resolver: yupResolver(schema), defaultValues: { name: button.name } });
  const { isDirty, isSubmitting } = form.formState;

  const saveName = createSubmitHandler(form, async ({ name }) => {
    Keyboard.dismiss();
    await dispatch(renameButton(button.id, name));
    form.reset({ name });
    Toast.show({ type: 'success', text1: 'Name saved' });
  });

  return { control: form.control, isDirty, isSaving: isSubmitting, saveName };
}
