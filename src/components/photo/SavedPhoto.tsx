import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Toast from 'react-native-toast-message';
import type { Photo } from '../../api/types';
import { useConfirmation } from '../../hooks/useConfirmation';
import { useNow } from '../../hooks/useNow';
import { useStoreDispatch, useStoreSelector } from '../../store/hooks';
import { removePhoto } from '../../store/photo/photoThunks';
import { selectIsPhotoIncluded } from '../../store/settings/alertSettingsSlice';
import { spacing } from '../../theme';
import { formatDayAndTime } from '../../utils/time';
import { Banner, Button } from '../common';
import { AuthenticatedImage } from './AuthenticatedImage';
import { photoFrameStyle } from './photoFrameStyle';

interface SavedPhotoProps {
  photo: Photo;
  onReplace: () => void;
}

export function SavedPhoto({ photo, onReplace }: SavedPhotoProps): ReactElement {
  const dispatch = useStoreDispatch();
  const isIncluded = useStoreSelector(selectIsPhotoIncluded);
  const nowMs = useNow(60_000);
  const { requestConfirmation, confirmationSheet, isRunning } = useConfirmation({
    title: 'Remove this photo?',
    body: 'It will be deleted, and your next SOS will go without one.',
    confirmLabel: 'Remove',
    confirmVariant: 'danger',
    onConfirm: async () => {
      await dispatch(removePhoto(photo.id));
      Toast.show({ type: 'success', text1: 'Photo removed' });
    },
  });

  return (
    <>
      <AuthenticatedImage path={photo.url} aria-label="Your saved photo" style={photoFrameStyle} />
      <Banner
        isAnnounced
        tone={isIncluded ? 'success' : 'neutral'}
        title={isIncluded ? 'Goes with your next SOS' : 'Saved, but not included'}
        body={`Taken ${formatDayAndTime(photo.takenAt, nowMs)}`}
      />
      <View style={styles.actions}>
        <Button label="Take a new photo" icon="photo-camera" onPress={onReplace} />
        <Button
          label="Remove photo"
          variant="dangerOutline"
          isLoading={isRunning}
          onPress={requestConfirmation}
        />
      </View>
      {confirmationSheet}
    </>
  );
}

const styles = StyleSheet.create({
  actions: { gap: spacing.sm },
});
