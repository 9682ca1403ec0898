import type { ReactElement } from 'react';
import { Image, StyleSheet, View } from 'react-native';
import { showError } from '../../hooks/showError';
import { useStoreDispatch } from '../../store/hooks';
import type { PhotoDraft } from '../../store/photo/photoSlice';
import { uploadPhoto } from '../../store/photo/photoThunks';
import { sizes, spacing } from '../../theme';
import { AppText, Banner, Button, Card, ProgressBar, useAnnouncement } from '../common';
import { photoFrameStyle } from './photoFrameStyle';

interface DraftPhotoProps {
  draft: PhotoDraft;
  onRetake: () => void;
}

function UploadProgress({ progress }: { progress: number }): ReactElement {
  return (
    <Card style={styles.progress}>
      <AppText variant="bodyStrong">{`Uploading… ${Math.round(progress * 100)}%`}</AppText>
      <ProgressBar progress={progress} label="Uploading the photo" />
      <AppText variant="caption" color="textSecondary">
        You can leave this screen. An SOS never waits for it.
      </AppText>
    </Card>
  );
}

export function DraftPhoto({ draft, onRetake }: DraftPhotoProps): ReactElement {
  const dispatch = useStoreDispatch();
  const { upload } = draft;
  const hasFailed = upload.status === 'failed';
  useAnnouncement('Photo taken. It isn’t saved yet.');

  return (
    <>
      <Image
        accessible
        aria-label="The photo you just took"
        source={{ uri: draft.uri }}
        style={photoFrameStyle}
      />
      {hasFailed && (
        <Banner tone="danger" title="The photo wasn’t saved" body={upload.errorMessage} />
      )}
      {upload.status === 'uploading' ? (
        <UploadProgress progress={upload.progress} />
      ) : (
        <View style={styles.actions}>
          <Button
            label={hasFailed ? 'Retry upload' : 'Use this photo'}
            icon={hasFailed ? 'refresh' : 'check'}
            onPress={() => dispatch(uploadPhoto(draft)).catch(showError)}
          />
          <Button label="Retake" variant="secondary" onPress={onRetake} />
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  actions: { gap: spacing.sm },
  // As high as the two buttons that it replaces, so that the photo keeps its size.
  progress: {
    justifyContent: 'center',
    gap: spacing.sm,
    minHeight: 2 * sizes.control + spacing.sm,
  },
});
