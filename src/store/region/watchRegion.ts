import type { AppStore, ThunkDependencies } from '../types';

export function watchRegion(_store: AppStore, _dependencies: ThunkDependencies): void {}
