export type WatchService = object;
