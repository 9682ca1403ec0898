import type { ReactElement } from 'react';
import { ActivityIndicator, View } from 'react-native';

import { useAppTheme } from '../../theme';

/** The wrapper carries `label`, because a native `ActivityIndicator` ignores `aria-label`. */
export function Spinner({ label }: { label: string }): ReactElement {
  const { colors } = useAppTheme();

  return (
    <View accessible role="progressbar" aria-label={label}>
      <View aria-hidden>
        <ActivityIndicator color={colors.primary} />
      </View>
    </View>
  );
}
