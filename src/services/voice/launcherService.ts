export type LauncherService = object;
