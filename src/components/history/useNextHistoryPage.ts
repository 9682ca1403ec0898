import { useState } from 'react';
import { selectNextCursor } from '../../store/history/historySlice';
import { loadNextHistoryPage } from '../../store/history/historyThunks';
import { useStoreDispatch, useStoreSelector } from '../../store/hooks';

interface NextPage {
  hasNextPage: boolean;
  hasFailed: boolean;
  loadNextPage: () => void;
}

export function useNextHistoryPage(): NextPage {
  const dispatch = useStoreDispatch();
  const hasNextPage = useStoreSelector(selectNextCursor) !== null;
  const [hasFailed, setHasFailed] = useState(false);

  function loadNextPage(): void {
    setHasFailed(false);
    dispatch(loadNextHistoryPage()).catch(() => setHasFailed(true));
  }

  return { hasNextPage, hasFailed, loadNextPage };
}
