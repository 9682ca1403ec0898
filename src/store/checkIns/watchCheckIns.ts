import type { AppStore, ThunkDependencies } from '../types';

export function watchCheckIns(_store: AppStore, _dependencies: ThunkDependencies): void {}
