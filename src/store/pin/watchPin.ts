import type { AppStore, ThunkDependencies } from '../types';

export function watchPin(_store: AppStore, _dependencies: ThunkDependencies): void {}
