import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText, Button, type ButtonProps } from '../common';

interface PromptLinkProps extends ButtonProps {
  prompt: string;
}

/** A question followed by the link that answers it. */
export function PromptLink({ prompt, ...buttonProps }: PromptLinkProps): ReactElement {
  return (
    <View style={styles.row}>
      <AppText color="textSecondary" align="center">
        {prompt}
      </AppText>
      <Button variant="link" {...buttonProps} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', justifyContent: 'center' },
});
