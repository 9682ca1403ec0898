import { useServices } from '../services/ServicesContext';
import { selectAreContactsLoaded, selectContacts } from '../store/contacts/contactsSlice';
import { selectIsConnected, selectPermissions } from '../store/device/deviceSlice';
import { selectEntitlement, selectPlan } from '../store/entitlement/entitlementSlice';
import { useStoreSelector } from '../store/hooks';
import { selectIsTokenRevoked, selectUser } from '../store/session/sessionSlice';
import { selectOtherPhoneDevices, selectPairedButtons } from '../store/triggers/buttonSelectors';
import { getReadiness } from '../utils/readiness/getReadiness';
import type { Readiness } from '../utils/readiness/types';
import { useNow } from './useNow';

export function useReadiness(): Readiness {
  return getReadiness({
    nowMs: useNow(60_000),
    platform: useServices().device.platform,
    isTokenRevoked: useStoreSelector(selectIsTokenRevoked),
    isConnected: useStoreSelector(selectIsConnected),
    contacts: useStoreSelector(state =>
      selectAreContactsLoaded(state) ? selectContacts(state) : null,
    ),
    entitlement: {
      plan: useStoreSelector(selectPlan),
      expiresAt: useStoreSelector(selectEntitlement)?.expiresAt ?? null,
    },
    permissions: useStoreSelector(selectPermissions),
    buttons: useStoreSelector(selectPairedButtons),
    otherPhoneButtons: useStoreSelector(selectOtherPhoneDevices),
    hasSentTestAlert: Boolean(useStoreSelector(selectUser)?.lastTestAlertAt),
  });
}
