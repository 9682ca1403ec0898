import type { ReactElement } from 'react';
import type { PairedButton } from '../../store/triggers/PairedButton';
import { hasLowBattery } from '../../utils/triggers/buttonStatus';
import { Banner } from '../common';

export function ButtonProblemBanner({ button }: { button: PairedButton }): ReactElement | null {
  if (button.isDisconnected) {
    return (
      <Banner
        tone="warning"
        title="A press won’t send an SOS"
        body="Bring the button closer and check that it’s on. It reconnects by itself."
      />
    );
  }
  return hasLowBattery(button) ? (
    <Banner
      tone="warning"
      icon="battery-alert"
      title="Replace the battery soon"
      body="Test the button again afterwards."
    />
  ) : null;
}
