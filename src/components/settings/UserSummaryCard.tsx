import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useIsNarrowWindow } from '../../hooks/useIsNarrowWindow';
import { useStoreSelector } from '../../store/hooks';
import { selectDisplayName, selectUser } from '../../store/session/sessionSlice';
import { spacing } from '../../theme';
import { formatPhone } from '../../utils/forms/phoneNumbers';
import { Avatar, ListGroup, ListRow } from '../common';

export function UserSummaryCard(): ReactElement {
  const navigation = useNavigation();
  const user = useStoreSelector(selectUser);
  const displayName = useStoreSelector(selectDisplayName);
  const isNarrow = useIsNarrowWindow();
  const title = user?.name ?? 'Add your name';
  const subtitle = user?.phone ? formatPhone(user.phone) : 'No callback number';

  return (
    <ListGroup>
      <ListRow
        aria-label={`Profile: ${title}, ${subtitle}`}
        leading={!isNarrow && <Avatar name={displayName} size={52} />}
        title={title}
        subtitle={subtitle}
        onPress={() => navigation.navigate('Profile')}
        style={styles.row}
      />
    </ListGroup>
  );
}

const styles = StyleSheet.create({
  row: { paddingVertical: spacing.lg },
});
