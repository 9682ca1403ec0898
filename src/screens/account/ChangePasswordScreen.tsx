import { yupResolver } from '@hookform/resolvers/yup';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import Toast from 'react-native-toast-message';
import { object } from 'yup';
import { FormIntro } from '../../components/auth/FormIntro';
import { PasswordField } from '../../components/auth/PasswordField';
import { PromptLink } from '../../components/auth/PromptLink';
import { Button, Screen } from '../../components/common';
import { createSubmitHandler } from '../../hooks/createSubmitHandler';
import { useDiscardPrompt } from '../../hooks/useDiscardPrompt';
import { changePassword } from '../../store/account/accountThunks';
import { useStoreDispatch, useStoreSelector } from '../../store/hooks';
import { selectUser } from '../../store/session/sessionSlice';
import { currentPasswordSchema, newPasswordSchema } from '../../utils/forms/fieldSchemas';

const schema = object({ password: currentPasswordSchema, newPassword: newPasswordSchema });

export function ChangePasswordScreen(): ReactElement {
  const dispatch = useStoreDispatch();
  const navigation = useNavigation();
  const email = useStoreSelector(selectUser)?.email ?? '';
  const form = useForm({
    resolver: yupResolver(schema),
    defaultValues: { password: '', newPassword: '' },
  });
  const { discardPrompt, leaveScreen } = useDiscardPrompt(form.formState.isDirty);

  const submitForm = createSubmitHandler(form, async values => {
    await dispatch(changePassword(values));
    Toast.show({ type: 'success', text1: 'Password changed' });
    leaveScreen();
  });

  return (
    <Screen
      title="Change password"
      footer={
        <Button
          label="Save password"
          isLoading={form.formState.isSubmitting}
          onPress={submitForm}
        />
      }
    >
      <FormIntro
        icon="key"
        title="Set a new password"
        body="This phone stays signed in. Your other devices will be signed out."
      />
      <PasswordField
        control={form.control}
        name="password"
        label="Current password"
        kind="current"
        enterKeyHint="next"
        submitBehavior="submit"
        onSubmitEditing={() => form.setFocus('newPassword')}
      />
      <PasswordField
        control={form.control}
        name="newPassword"
        label="New password"
        kind="new"
        enterKeyHint="done"
        onSubmitEditing={submitForm}
      />
      <PromptLink
        prompt="Forgot your password?"
        label="Reset it"
        onPress={() => navigation.navigate('ResetPassword', { email })}
      />
      {discardPrompt}
    </Screen>
  );
}
