import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Toast from 'react-native-toast-message';
import { AppText, Avatar, Button, Footnote, ListGroup, Screen } from '../../components/common';
import { ProfileFields } from '../../components/forms/ProfileFields';
import { useProfileForm } from '../../components/forms/useProfileForm';
import { HomeCountryRow } from '../../components/settings/HomeCountryRow';
import { createSubmitHandler } from '../../hooks/createSubmitHandler';
import { useDiscardPrompt } from '../../hooks/useDiscardPrompt';
import { useIsTallWindow } from '../../hooks/useIsTallWindow';
import { useStoreDispatch, useStoreSelector } from '../../store/hooks';
import { selectDisplayName } from '../../store/session/sessionSlice';
import { updateUser } from '../../store/session/userThunks';
import { spacing } from '../../theme';

export function ProfileFormScreen(): ReactElement {
  const dispatch = useStoreDispatch();
  const displayName = useStoreSelector(selectDisplayName);
  const isTallWindow = useIsTallWindow();
  const form = useProfileForm();
  const { discardPrompt, leaveScreen } = useDiscardPrompt(form.formState.isDirty);

  const submitForm = createSubmitHandler(form, async values => {
    await dispatch(updateUser(values));
    Toast.show({ type: 'success', text1: 'Profile saved' });
    leaveScreen();
  });

  return (
    <Screen
      title="Profile"
      footer={
        <Button label="Save profile" isLoading={form.formState.isSubmitting} onPress={submitForm} />
      }
    >
      <View style={styles.intro}>
        {isTallWindow && <Avatar name={displayName} size={80} />}
        <AppText color="textSecondary" align="center">
          Every alert starts with your name, so contacts know at once who needs help.
        </AppText>
      </View>
      <ProfileFields form={form} onSubmit={submitForm} />
      <ListGroup style={styles.country}>
        <HomeCountryRow />
      </ListGroup>
      <Footnote text="For phone numbers that you type without a country code. It stays the same when you travel." />
      {discardPrompt}
    </Screen>
  );
}

const styles = StyleSheet.create({
  intro: {
    alignItems: 'center',
    gap: spacing.md,
    marginBottom: spacing.sm,
  },
  country: { marginTop: spacing.sm },
});
