import { useEffect, useState, type ReactElement } from 'react';
import { Image, StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { useHasLargeText } from '../../hooks/useHasLargeText';
import { useStoreDispatch } from '../../store/hooks';
import { downloadPhoto } from '../../store/photo/photoThunks';
import { spacing, useAppTheme } from '../../theme';
import { AppText, Button, Icon, Spinner } from '../common';

type Download = { status: 'loading' } | { status: 'failed' } | { status: 'loaded'; uri: string };

interface ImageContentProps {
  /** Relative to the API's address. */
  path: string;
  'aria-label': string;
}

interface AuthenticatedImageProps extends ImageContentProps {
  /** Must give the frame a size. The image covers it. */
  style?: StyleProp<ViewStyle>;
}

function ImageContent({ path, 'aria-label': label }: ImageContentProps): ReactElement {
  const dispatch = useStoreDispatch();
  const hasLargeText = useHasLargeText();
  const [download, setDownload] = useState<Download>({ status: 'loading' });

  useEffect(() => {
    if (download.status === 'loading') {
      dispatch(downloadPhoto(path)).then(
        uri => setDownload({ status: 'loaded', uri }),
        () => setDownload({ status: 'failed' }),
      );
    }
  }, [dispatch, download.status, path]);

  if (download.status === 'loading') {
    return <Spinner label="Loading the photo" />;
  }
  if (download.status === 'failed') {
    return (
      <>
        {!hasLargeText && <Icon name="broken-image" size={32} />}
        <AppText color="textSecondary" align="center">
          The photo didn’t load.
        </AppText>
        <Button label="Retry" variant="link" onPress={() => setDownload({ status: 'loading' })} />
      </>
    );
  }
  return (
    <Image
      accessible
      aria-label={label}
      source={{ uri: download.uri }}
      onError={() => setDownload({ status: 'failed' })}
      style={StyleSheet.absoluteFill}
    />
  );
}

/** Shows a photo that the API serves only with the session's token. */
export function AuthenticatedImage({ style, ...props }: AuthenticatedImageProps): ReactElement {
  const { colors } = useAppTheme();

  return (
    <View style={[styles.frame, { backgroundColor: colors.neutral.fill }, style]}>
      <ImageContent key={props.path} {...props} />
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { alignItems: 'center', justifyContent: 'center', gap: spacing.xs, overflow: 'hidden' },
});
