import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { avatarColors, radii } from '../../theme';
import { AppText } from './AppText';
import { Icon } from './Icon';

const INITIAL_PATTERN = /\p{L}\p{M}*/u;

/** Returns the first letters of the first and last words of `name`, or '' if it has no letter. */
export function formatInitials(name: string): string {
  const [firstInitial = '', ...otherInitials] = name
    .split(/\s+/)
    .flatMap(word => INITIAL_PATTERN.exec(word)?.[0] ?? []);
  return (firstInitial + (otherInitials.pop() ?? '')).toUpperCase();
}

function selectColorForName(name: string): string | undefined {
  const checksum = [...name].reduce(
    (sum, character, index) => sum + character.charCodeAt(0) * (index + 1),
    0,
  );
  return avatarColors[checksum % avatarColors.length];
}

interface AvatarProps {
  name: string;
  size?: number;
}

export function Avatar({ name, size = 44 }: AvatarProps): ReactElement {
  const initials = formatInitials(name);

  return (
    <View
      aria-hidden
      style={[
        styles.circle,
        { width: size, height: size, backgroundColor: selectColorForName(name) },
      ]}
    >
      {initials ? (
        <AppText
          variant="bodyStrong"
          color="onSolid"
          allowFontScaling={false}
          style={{ fontSize: size * 0.35, lineHeight: size * 0.6 }}
        >
          {initials}
        </AppText>
      ) : (
        <Icon name="person" size={size * 0.55} color="onSolid" />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  circle: { alignItems: 'center', justifyContent: 'center', borderRadius: radii.pill },
});
