import { yupResolver } from '@hookform/resolvers/yup';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import Toast from 'react-native-toast-message';
import { object } from 'yup';
import { DeletionSummary } from '../../components/account/DeletionSummary';
import { DeletionWarnings } from '../../components/account/DeletionWarnings';
import { PasswordField } from '../../components/auth/PasswordField';
import { Button, Screen } from '../../components/common';
import { createSubmitHandler } from '../../hooks/createSubmitHandler';
import { useCloseScreen } from '../../hooks/useCloseScreen';
import { deleteAccount } from '../../store/account/accountThunks';
import { useStoreDispatch } from '../../store/hooks';
import { currentPasswordSchema } from '../../utils/forms/fieldSchemas';

const schema = object({ password: currentPasswordSchema });

export function DeleteAccountScreen(): ReactElement {
  const dispatch = useStoreDispatch();
  const closeScreen = useCloseScreen();
  const form = useForm({ resolver: yupResolver(schema), defaultValues: { password: '' } });

  const submitForm = createSubmitHandler(form, async ({ password }) => {
    if ((await dispatch(deleteAccount(password))) === 'pending') {
      closeScreen();
    } else {
      Toast.show({ type: 'success', text1: 'Your account has been deleted' });
    }
  });

  return (
    <Screen
      title="Delete account"
      footer={
        <Button
          label="Delete my account"
          variant="danger"
          isLoading={form.formState.isSubmitting}
          onPress={submitForm}
        />
      }
    >
      <DeletionSummary />
      <DeletionWarnings />
      <PasswordField
        control={form.control}
        name="password"
        kind="current"
        hint="Enter it to confirm that it’s you."
        enterKeyHint="done"
      />
    </Screen>
  );
}
