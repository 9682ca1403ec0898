import type { ReactElement } from 'react';
import { Screen, ScreenIntro, useAnnouncement } from '../../components/common';
import { ReadinessSection } from '../../components/readiness/ReadinessSection';
import { useReadiness } from '../../hooks/useReadiness';
import { formatCount } from '../../utils/text';

export function ReadinessScreen(): ReactElement {
  const { isReady, title, items } = useReadiness();
  const problems = items.filter(item => item.status === 'problem');
  const heading = isReady ? title : `${formatCount(problems.length, 'thing')} to fix`;
  useAnnouncement(heading);

  return (
    <Screen title="Readiness">
      <ScreenIntro
        icon={isReady ? 'verified-user' : 'warning'}
        tone={isReady ? 'success' : 'warning'}
        title={heading}
        body={
          isReady
            ? 'Home will tell you if anything changes.'
            : 'Best done now, before you need help.'
        }
      />
      <ReadinessSection title="Needs attention" tone="warning" items={problems} />
      <ReadinessSection
        title="Recommended"
        tone="info"
        items={items.filter(item => item.status === 'optional')}
      />
      <ReadinessSection
        title="Working"
        tone="success"
        items={items.filter(item => item.status === 'ok')}
      />
    </Screen>
  );
}
