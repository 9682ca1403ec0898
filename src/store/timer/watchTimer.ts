import type { AppStore, ThunkDependencies } from '../types';

export function watchTimer(_store: AppStore, _dependencies: ThunkDependencies): void {}
