export type LiveTimerService = object;
