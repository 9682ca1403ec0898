import type { ReactElement } from 'react';
import type { Plan, SendMode } from '../../api/types';
import { selectPlan } from '../../store/entitlement/entitlementSlice';
import { useStoreSelector } from '../../store/hooks';
import { selectSettings } from '../../store/settings/alertSettingsSlice';
import { SEND_MODE_LABELS } from '../../utils/labels';
import { formatCount } from '../../utils/text';
import { Footnote, SegmentedControl } from '../common';
import { useSaveSettings } from './useSaveSettings';

const SEND_MODES: SendMode[] = ['simultaneous', 'sequential'];
const OPTIONS = SEND_MODES.map(value => ({ value, label: SEND_MODE_LABELS[value].label }));

function describeSendMode(mode: SendMode, waitSec: number, plan: Plan): string {
  if (plan === 'free') {
    return 'The free plan emails everyone at once. This choice is for texts and calls, on paid plans.';
  }
  if (mode === 'simultaneous') {
    return 'Everyone gets their text, call and email straight away.';
  }
  const wait =
    waitSec % 60 === 0 ? formatCount(waitSec / 60, 'minute') : formatCount(waitSec, 'second');
  return `Texts and calls go down your contact list, ${wait} apart. Everyone gets the email straight away.`;
}

export function SendModeControl(): ReactElement | null {
  const saveSettings = useSaveSettings();
  const settings = useStoreSelector(selectSettings);
  const plan = useStoreSelector(selectPlan);

  if (!settings) {
    return null;
  }
  return (
    <>
      <SegmentedControl
        label="Send mode"
        options={OPTIONS}
        value={settings.mode}
        onChange={mode => saveSettings({ mode })}
      />
      <Footnote text={describeSendMode(settings.mode, settings.sequentialWaitSec, plan)} />
    </>
  );
}
