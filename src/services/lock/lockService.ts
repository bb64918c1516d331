export type LockService = object;
