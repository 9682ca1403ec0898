import type { AppStore, ThunkDependencies } from '../types';

export function watchTriggers(_store: AppStore, _dependencies: ThunkDependencies): void {}
