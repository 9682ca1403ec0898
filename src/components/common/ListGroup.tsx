import { Children, Fragment, isValidElement, type ReactElement } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';

import { spacing, useAppTheme } from '../../theme';
import { Card } from './Card';

/** A card of rows, with a divider between its direct children. */
export function ListGroup({ children, style, ...viewProps }: ViewProps): ReactElement {
  const { colors } = useAppTheme();
  const rows = Children.toArray(children).filter(isValidElement);

  return (
    <Card style={[styles.group, style]} {...viewProps}>
      {rows.map((row, index) => (
        <Fragment key={row.key}>
          {index > 0 && <View style={[styles.divider, { backgroundColor: colors.border }]} />}
          {row}
        </Fragment>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  group: { padding: 0 },
  divider: { height: 1, marginHorizontal: spacing.lg },
});
