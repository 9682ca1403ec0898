import type { AppStore, ThunkDependencies } from '../types';
import { watchState } from '../watchState';
import { selectPhotoDraft } from './photoSlice';

/** Only a draft needs its files. No draft outlives the process, so start-up deletes them too. */
export function watchPhotoFiles(store: AppStore, { services }: ThunkDependencies): void {
  watchState(
    store,
    state => selectPhotoDraft(state) !== null,
    hasDraft => {
      if (!hasDraft) {
        void services.photos.deletePhotoFiles();
      }
    },
  );
}
