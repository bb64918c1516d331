import type { DeviceSources } from '../domain/context';

export interface DataChange {
  /** `local` is a command on this device, `remote` is sync, and `source` is device data such as the calendar. */
  origin: 'local' | 'remote' | 'source';
  /** The collections that were written or the device sources that changed. */
  topics: ReadonlySet<string> | 'all';
  /** Set by Delete all data: whatever holds a copy outside the database must drop it. */
  isErasure?: boolean;
}

export function describeLocalWrite(records: readonly { collection: string }[]): DataChange {
  return { origin: 'local', topics: new Set(records.map(({ collection }) => collection)) };
}

export function describeSourceChange(...sources: (keyof DeviceSources)[]): DataChange {
  return { origin: 'source', topics: new Set(sources) };
}

export function includesTopic({ topics }: DataChange, topic: string): boolean {
  return topics === 'all' || topics.has(topic);
}
