import { yupResolver } from '@hookform/resolvers/yup';
import { useForm, useWatch, type Control } from 'react-hook-form';
import { Keyboard } from 'react-native';
import Toast from 'react-native-toast-message';
import { object } from 'yup';
import { createSubmitHandler } from '../../hooks/createSubmitHandler';
import { useStoreDispatch, useStoreSelector } from '../../store/hooks';
import { selectConfirmedSettings } from '../../store/settings/alertSettingsSlice';
import { updateSettings } from '../../store/settings/settingsThunks';
import { textSchema } from '../../utils/forms/fieldSchemas';
import { cleanText } from '../../utils/forms/typedText';

const schema = object({ message: textSchema });

interface MessageForm {
  control: Control<{ message: string }>;
  /** The typed text, as it would be saved. */
  message: string;
  hasChanges: boolean;
  isSaving: boolean;
  saveMessage: () => Promise<void>;
}

export function useMessageForm(): MessageForm {
  const dispatch = useStoreDispatch();
  const savedMessage = useStoreSelector(state => selectConfirmedSettings(state)?.message ?? '');
  const form = useForm({
    resolver: yupResolver(schema),
    mode: 'onChange',
    values: { message: savedMessage },
    resetOptions: { keepDirtyValues: true },
  });
  const message = cleanText(useWatch({ control: form.control, name: 'message' }));

  const saveMessage = createSubmitHandler(form, async values => {
    Keyboard.dismiss();
    await dispatch(updateSettings(values));
    Toast.show({ type: 'success', text1: 'Message saved' });
  });

  return {
    control: form.control,
    message,
    hasChanges: message !== savedMessage,
    isSaving: form.formState.isSubmitting,
    saveMessage,
  };
}
