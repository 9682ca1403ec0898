import type { ReactElement } from 'react';
import type { Contact } from '../../api/types';
import { selectContacts } from '../../store/contacts/contactsSlice';
import { selectPlan } from '../../store/entitlement/entitlementSlice';
import { useStoreSelector } from '../../store/hooks';
import { isContactReachable } from '../../utils/contacts/contactChannels';
import { Banner, ConfirmSheet } from '../common';

interface DeleteContactSheetProps {
  contact: Contact;
  onConfirm: () => void;
  onCancel: () => void;
}

export function DeleteContactSheet({
  contact,
  ...sheetProps
}: DeleteContactSheetProps): ReactElement {
  const plan = useStoreSelector(selectPlan);
  const hasOtherRecipient = useStoreSelector(selectContacts).some(
    other => other.id !== contact.id && isContactReachable(other, plan),
  );

  return (
    <ConfirmSheet
      isVisible
      title={`Delete ${contact.name}?`}
      body="They won’t get your alerts or check-ins, and any links they have will stop working."
      confirmLabel="Delete"
      confirmVariant="danger"
      {...sheetProps}
    >
      {!hasOtherRecipient && (
        <Banner
          tone="warning"
          title="Nobody else gets your alerts"
          body="An SOS won’t reach anyone until you add another contact."
        />
      )}
    </ConfirmSheet>
  );
}
