import { useDispatch, useSelector } from 'react-redux';
import type { StoreDispatch, StoreState } from './types';

export const useStoreDispatch = useDispatch.withTypes<StoreDispatch>();
export const useStoreSelector = useSelector.withTypes<StoreState>();
