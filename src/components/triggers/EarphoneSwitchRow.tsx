import type { ReactElement } from 'react';
import { useAction } from '../../hooks/useAction';
import { useServices } from '../../services/ServicesContext';
import { useStoreDispatch, useStoreSelector } from '../../store/hooks';
import { selectIsEarphoneOn } from '../../store/preferences/preferencesSlice';
import { setEarphoneTrigger } from '../../store/triggers/triggersThunks';
import { getTriggerGuide } from '../../utils/triggers/guides';
import { SwitchRow } from '../common';

export function EarphoneSwitchRow(): ReactElement {
  const dispatch = useStoreDispatch();
  const isOn = useStoreSelector(selectIsEarphoneOn);
  const { icon, title, summary } = getTriggerGuide('earphone', useServices().device);
  const toggle = useAction((value: boolean) => dispatch(setEarphoneTrigger(value)));

  return (
    <SwitchRow
      icon={icon}
      title={title}
      subtitle={summary}
      value={isOn}
      onValueChange={toggle.runAction}
    />
  );
}
