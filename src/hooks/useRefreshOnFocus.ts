import { useIsFocused } from '@react-navigation/native';
import { useCallback, useEffect, useState } from 'react';
import { selectIsConnected } from '../store/device/deviceSlice';
import { useStoreDispatch, useStoreSelector } from '../store/hooks';
import type { AppThunk } from '../store/types';
import { getErrorMessage } from './showError';

interface RefreshStatus {
  /** Null unless the latest refresh failed. */
  errorMessage: string | null;
  /** Never rejects. */
  retryRefresh: () => Promise<void>;
}

/** Refreshes a screen's data on focus and on a connection change. `createRefresh` must be stable. */
export function useRefreshOnFocus(createRefresh: () => AppThunk): RefreshStatus {
  const dispatch = useStoreDispatch();
  const isFocused = useIsFocused();
  const isConnected = useStoreSelector(selectIsConnected);
  const [errorMessage, setErrorMessage] = useState<string | null>(null);

  const runRefresh = useCallback(() => {
    setErrorMessage(null);
    return dispatch(createRefresh()).catch((error: unknown) =>
      setErrorMessage(getErrorMessage(error)),
    );
  }, [createRefresh, dispatch]);

  useEffect(() => {
    if (isFocused) {
      void runRefresh();
    }
  }, [isConnected, isFocused, runRefresh]);

  return { errorMessage, retryRefresh: runRefresh };
}
