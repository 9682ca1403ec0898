import type { ReactElement } from 'react';
import { getWarningLeadMin } from '../../utils/checkIns/checkInNotifications';
import { formatLongDuration } from '../../utils/time';
import { AppText, ChoiceChipGroup, SectionHeader } from '../common';

const OPTIONS = [15, 30, 60, 120, 180, 240].map(graceMin => ({
  value: graceMin,
  label: graceMin < 60 ? `${graceMin} min` : formatLongDuration(graceMin),
}));

interface GracePeriodPickerProps {
  graceMin: number;
  onChange: (graceMin: number) => void;
}

export function GracePeriodPicker({ graceMin, onChange }: GracePeriodPickerProps): ReactElement {
  return (
    <>
      <SectionHeader title="How late can you be?" />
      <ChoiceChipGroup
        label="How late can you be?"
        options={OPTIONS}
        value={graceMin}
        onChange={onChange}
      />
      <AppText color="textSecondary">
        {`If you’re ${formatLongDuration(graceMin)} late, all your contacts are alerted, even if your phone is off. ` +
          `You get a warning ${getWarningLeadMin(graceMin)} minutes before.`}
      </AppText>
    </>
  );
}
