import { useStoreSelector } from '../store/hooks';
import { selectUser } from '../store/session/sessionSlice';

/** Returns the account's country, in which typed national phone numbers are read. */
export function useCountryCode(): string | null {
  return useStoreSelector(state => selectUser(state)?.countryCode ?? null);
}
