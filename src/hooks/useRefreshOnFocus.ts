import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState } from 'react';
import { useAppDispatch } from '../store/hooks';
import type { AppThunk } from '../store/types';
import { getErrorMessage } from './showError';

interface RefreshStatus {
  /** Null unless the latest refresh failed. */
  errorMessage: string | null;
  /** Never rejects. */
  retryRefresh: () => Promise<void>;
}

/** Refreshes a screen's data each time it gains focus. `createRefresh` must be a stable function. */
export function useRefreshOnFocus(createRefresh: () => AppThunk): RefreshStatus {
  const dispatch = useAppDispatch();
  const [errorMessage, setErrorMessage] = useState<string | null>(null);

  const runRefresh = useCallback(() => {
    setErrorMessage(null);
    return dispatch(createRefresh()).catch((error: unknown) =>
      setErrorMessage(getErrorMessage(error)),
    );
  }, [createRefresh, dispatch]);

  useFocusEffect(
    useCallback(() => {
      void runRefresh();
    }, [runRefresh]),
  );
  return { errorMessage, retryRefresh: runRefresh };
}
