import { yupResolver } from '@hookform/resolvers/yup';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import Toast from 'react-native-toast-message';
import { object } from 'yup';
import { FormIntro } from '../../components/auth/FormIntro';
import { PasswordField } from '../../components/auth/PasswordField';
import { Button, EmptyView, Screen } from '../../components/common';
import { createSubmitHandler } from '../../hooks/createSubmitHandler';
import { useCloseScreen } from '../../hooks/useCloseScreen';
import { useStoreDispatch, useStoreSelector } from '../../store/hooks';
import { resetPins } from '../../store/pin/pinThunks';
import { selectIsAlertOrTimerActive } from '../../store/pin/requirePin';
import { currentPasswordSchema } from '../../utils/forms/fieldSchemas';

const resolver = yupResolver(object({ password: currentPasswordSchema }));

export function PinResetScreen(): ReactElement {
  const dispatch = useStoreDispatch();
  const closeScreen = useCloseScreen();
  const isAlertOrTimerActive = useStoreSelector(selectIsAlertOrTimerActive);
  const form = useForm({ resolver, defaultValues: { password: '' } });

  const submitForm = createSubmitHandler(form, async ({ password }) => {
    if (await dispatch(resetPins(password))) {
      Toast.show({ type: 'success', text1: 'PIN removed', text2: 'You can set a new one now.' });
      closeScreen();
    }
  });

  if (isAlertOrTimerActive) {
    return (
      <Screen title="Reset PIN">
        <EmptyView
          icon="lock-clock"
          title="Not during an alert or a timer"
          body="This stops anyone else from using your password to end it. You can reset your PIN once it’s over."
        />
      </Screen>
    );
  }

  return (
    <Screen
      title="Reset PIN"
      footer={
        <Button label="Reset PIN" isLoading={form.formState.isSubmitting} onPress={submitForm} />
      }
    >
      <FormIntro
        icon="lock-reset"
        title="Forgot your PIN?"
        body="Enter your Holdfast password to remove the PIN. You can then set a new one."
      />
      <PasswordField
        control={form.control}
        name="password"
        kind="current"
        onSubmitEditing={submitForm}
      />
    </Screen>
  );
}
