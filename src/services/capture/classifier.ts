export type Classifier = object;
