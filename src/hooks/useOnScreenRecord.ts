import type { AnyRecord } from '../domain/records/collections';

export function useOnScreenRecord(_record: AnyRecord): void {}
