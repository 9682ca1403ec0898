import type { ReactElement } from 'react';
import { Banner, Button, ListGroup, Screen } from '../../components/common';
import { BackgroundNotices } from '../../components/triggers/BackgroundNotices';
import { EarphoneSwitchRow } from '../../components/triggers/EarphoneSwitchRow';
import { GuideIllustration } from '../../components/triggers/GuideIllustration';
import { LimitList } from '../../components/triggers/LimitList';
import { MethodCard } from '../../components/triggers/MethodCard';
import { SendBlockerBanner } from '../../components/triggers/SendBlockerBanner';
import { useTriggerTest } from '../../components/triggers/useTriggerTest';
import { VolumeNotice } from '../../components/triggers/VolumeNotice';
import type { ScreenProps } from '../../navigation/types';
import { useServices } from '../../services/ServicesContext';
import { getTriggerGuide } from '../../utils/triggers/guides';

export function TriggerGuideScreen({ route }: ScreenProps<'TriggerGuide'>): ReactElement {
  const { trigger } = route.params;
  const { title, phrase, methods, limits, isForegroundOnly } = getTriggerGuide(
    trigger,
    useServices().device,
  );
  const { startTest, testSheet } = useTriggerTest();
  const isEarphone = trigger === 'earphone';

  return (
    <Screen
      title={title}
      footer={
        isEarphone && <Button label="Test without sending" onPress={() => startTest('earphone')} />
      }
    >
      <GuideIllustration trigger={trigger} phrase={phrase} />
      <SendBlockerBanner />
      {!isForegroundOnly && <BackgroundNotices />}
      {isEarphone ? (
        <>
          <ListGroup>
            <EarphoneSwitchRow />
          </ListGroup>
          <VolumeNotice />
        </>
      ) : (
        <Banner title="Practising sends a real SOS" body="Tell your contacts before you try it." />
      )}
      {methods.map(method => (
        <MethodCard key={method.title} method={method} />
      ))}
      <LimitList limits={limits} />
      {testSheet}
    </Screen>
  );
}
