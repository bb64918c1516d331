import { useStore } from 'zustand';

import { getSyncEngine, type SyncEngine, type SyncReport } from '../services/sync/syncEngine';
import { useRuntime } from './useRuntime';

export function useSyncEngine(): SyncEngine {
  return getSyncEngine(useRuntime());
}

export function useSyncReport(): SyncReport {
  return useStore(useSyncEngine().store);
}
