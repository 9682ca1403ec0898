import type { ReactElement } from 'react';
import type { Product, ProductId } from '../../services/billing/BillingService';
import { PLAN_LABELS } from '../../utils/labels';
import type { ProductAvailability } from '../../utils/plans';
import { AppText, Chip, Icon, ListGroup, ListRow, RadioRow } from '../common';

const DESCRIPTIONS: Record<ProductId, string> = {
  annual: 'Renews every year',
  monthly: 'Renews every month',
  pass: 'For a trip. Doesn’t renew.',
};

interface ProductCardProps {
  product: Product;
  availability: ProductAvailability;
  savingPercent: number;
  isSelected: boolean;
  onSelect: () => void;
}

export function ProductCard({
  product: { id, displayPrice },
  availability,
  savingPercent,
  isSelected,
  onSelect,
}: ProductCardProps): ReactElement {
  const isCovered = availability === 'covered';
  const rowProps = {
    title: PLAN_LABELS[id],
    subtitle: isCovered ? 'Your plan covers this for now' : DESCRIPTIONS[id],
    trailing: <AppText variant="rowTitle">{displayPrice}</AppText>,
  };

  if (availability === 'current') {
    return (
      <ListGroup>
        <ListRow
          {...rowProps}
          accessible
          leading={<Icon name="check-circle" color="success" />}
          titleBadge={<Chip label="Current" tone="success" />}
        />
      </ListGroup>
    );
  }
  return (
    <RadioRow
      {...rowProps}
      variant="card"
      titleBadge={savingPercent > 0 && <Chip label={`Save ${savingPercent}%`} tone="success" />}
      isSelected={isSelected}
      isDisabled={isCovered}
      onPress={onSelect}
    />
  );
}
