import { useServices } from '../services/ServicesContext';
import { selectAreContactsLoaded, selectContacts } from '../store/contacts/contactsSlice';
import { selectPermissions } from '../store/device/deviceSlice';
import { selectEntitlement, selectPlan } from '../store/entitlement/entitlementSlice';
import { useAppSelector } from '../store/hooks';
import { selectIsTokenRevoked, selectUser } from '../store/session/sessionSlice';
import { selectOtherPhoneDevices, selectPairedButtons } from '../store/triggers/triggersSlice';
import { getReadiness } from '../utils/readiness/getReadiness';
import type { Readiness } from '../utils/readiness/types';
import { useNow } from './useNow';

export function useReadiness(): Readiness {
  return getReadiness({
    nowMs: useNow(60_000),
    platform: useServices().device.platform,
    isTokenRevoked: useAppSelector(selectIsTokenRevoked),
    contacts: useAppSelector(state =>
      selectAreContactsLoaded(state) ? selectContacts(state) : null,
    ),
    entitlement: {
      plan: useAppSelector(selectPlan),
      expiresAt: useAppSelector(selectEntitlement)?.expiresAt ?? null,
    },
    permissions: useAppSelector(selectPermissions),
    buttons: useAppSelector(selectPairedButtons),
    otherPhoneButtons: useAppSelector(selectOtherPhoneDevices),
    hasSentTestAlert: Boolean(useAppSelector(selectUser)?.lastTestAlertAt),
  });
}
