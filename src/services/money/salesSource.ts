export type SalesSource = object;
