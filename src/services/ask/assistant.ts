export type Assistant = object;
