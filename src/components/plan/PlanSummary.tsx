import type { ReactElement } from 'react';
import type { Entitlement } from '../../api/types';
import { useNow } from '../../hooks/useNow';
import { describeExpiry } from '../../utils/plans';
import { Banner } from '../common';
import { PlanHero } from './PlanHero';

export function PlanSummary({ entitlement }: { entitlement: Entitlement }): ReactElement {
  const expiry = describeExpiry(entitlement, useNow(60_000));

  return (
    <>
      {entitlement.plan === 'free' && expiry !== null && (
        <Banner
          tone="warning"
          icon="event-busy"
          title={expiry}
          body="Your alerts now go by email only."
        />
      )}
      <PlanHero entitlement={entitlement} />
    </>
  );
}
