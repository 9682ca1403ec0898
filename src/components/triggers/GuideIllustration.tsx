import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { overlayColors, radii, spacing, useAppTheme } from '../../theme';
import type { GuideName } from '../../utils/triggers/TriggerGuide';
import { AppText, Gradient, Icon, Logo } from '../common';

const WAVEFORM_BAR_HEIGHTS = [10, 18, 30, 20, 40, 26, 36, 16, 24, 10];

interface GuideIllustrationProps {
  trigger: GuideName;
  phrase?: string;
}

function VoiceDrawing({ phrase }: { phrase?: string }): ReactElement {
  const { colors } = useAppTheme();

  return (
    <>
      <View style={styles.waveform}>
        {WAVEFORM_BAR_HEIGHTS.map((height, index) => (
          <View key={index} style={[styles.bar, { height, backgroundColor: colors.onSolid }]} />
        ))}
      </View>
      <AppText variant="rowTitle" color="onSolid" align="center">
        “{phrase}”
      </AppText>
    </>
  );
}

function AppIconColumn(): ReactElement {
  return (
    <View style={styles.appIconColumn}>
      <View style={styles.appIcon} />
      <View style={styles.appIcon} />
    </View>
  );
}

function WidgetDrawing(): ReactElement {
  return (
    <View style={styles.row}>
      <AppIconColumn />
      <Gradient name="sos" style={styles.widget}>
        <Logo size={52} variant="onSolid" />
      </Gradient>
      <AppIconColumn />
    </View>
  );
}

function MessagesDrawing(): ReactElement {
  return (
    <View style={styles.chat}>
      <View style={styles.bubble} />
      <View style={[styles.bubble, styles.reply]} />
      <View style={styles.row}>
        <Gradient name="sos" style={styles.chatAppIcon}>
          <Logo size={22} variant="onSolid" />
        </Gradient>
        <View style={styles.chatInput} />
      </View>
    </View>
  );
}

function EarphoneDrawing(): ReactElement {
  return (
    <View style={styles.row}>
      <Icon name="headphones" size={64} color="onSolid" />
      {[1, 2, 3].map(pressNumber => (
        <View key={pressNumber} style={styles.volumeKey}>
          <Icon name="add" color="onSolid" />
        </View>
      ))}
    </View>
  );
}

/** Decoration only. It omits the "Send SOS" label, so that nobody takes it for the real control. */
export function GuideIllustration({ trigger, phrase }: GuideIllustrationProps): ReactElement {
  return (
    <Gradient aria-hidden name="brand" direction="diagonal" style={styles.frame}>
      {trigger === 'voice' && <VoiceDrawing phrase={phrase} />}
      {trigger === 'widget' && <WidgetDrawing />}
      {trigger === 'messages' && <MessagesDrawing />}
      {trigger === 'earphone' && <EarphoneDrawing />}
    </Gradient>
  );
}

const CENTERED = { alignItems: 'center', justifyContent: 'center' } as const;
const TRANSLUCENT = { backgroundColor: overlayColors.light } as const;

const styles = StyleSheet.create({
  frame: {
    ...CENTERED,
    minHeight: 144,
    gap: spacing.md,
    padding: spacing.lg,
    borderRadius: radii.card,
  },
  row: { ...CENTERED, flexDirection: 'row', gap: spacing.md },
  waveform: { ...CENTERED, flexDirection: 'row', gap: 5 },
  bar: { width: 5, borderRadius: radii.pill },
  appIconColumn: { gap: spacing.md },
  appIcon: { ...TRANSLUCENT, width: 44, height: 44, borderRadius: radii.control },
  widget: { ...CENTERED, width: 100, height: 100, borderRadius: radii.sheet },
  chat: { width: 200, gap: spacing.sm },
  bubble: { ...TRANSLUCENT, width: 128, height: 24, borderRadius: radii.pill },
  reply: { width: 88, alignSelf: 'flex-end' },
  chatAppIcon: { ...CENTERED, width: 40, height: 40, borderRadius: radii.pill },
  chatInput: {
    flex: 1,
    height: 32,
    borderRadius: radii.pill,
    borderWidth: 2,
    borderColor: overlayColors.light,
  },
  volumeKey: { ...CENTERED, ...TRANSLUCENT, width: 44, height: 44, borderRadius: radii.pill },
});
