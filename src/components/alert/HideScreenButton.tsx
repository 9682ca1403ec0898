import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { IconButton } from '../common';

export function HideScreenButton(): ReactElement {
  const navigation = useNavigation();

  return (
    <IconButton
      icon="expand-more"
      label="Hide this screen"
      accessibilityHint="Your alert carries on. You can return to it from Home."
      variant="onSolid"
      onPress={() => navigation.goBack()}
    />
  );
}
