import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useHasLargeText } from '../../hooks/useHasLargeText';
import { useAppSelector } from '../../store/hooks';
import { selectDisplayName, selectUser } from '../../store/session/sessionSlice';
import { spacing } from '../../theme';
import { formatPhone } from '../../utils/phoneNumbers';
import { AppText, Avatar, ListGroup, ListRow } from '../common';

export function ProfileCard(): ReactElement {
  const navigation = useNavigation();
  const user = useAppSelector(selectUser);
  const displayName = useAppSelector(selectDisplayName);
  const hasLargeText = useHasLargeText();
  const title = user?.name ?? 'Add your name';
  const subtitle = user?.phone ? formatPhone(user.phone) : 'No callback number';

  return (
    <ListGroup>
      <ListRow
        aria-label={`Profile: ${title}, ${subtitle}`}
        leading={!hasLargeText && <Avatar name={displayName} size={56} />}
        title={title}
        subtitle={subtitle}
        onPress={() => navigation.navigate('Profile')}
        style={styles.row}
      >
        <AppText variant="label" color="primary">
          Edit profile
        </AppText>
      </ListRow>
    </ListGroup>
  );
}

const styles = StyleSheet.create({
  row: { gap: spacing.lg },
});
