import { Linking } from 'react-native';
import type { LinksService } from './LinksService';

export function createNativeLinksService(): LinksService {
  return {
    openUrl: url =>
      Linking.openURL(url).then(
        () => true,
        () => false,
      ),
  };
}
