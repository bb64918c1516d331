import type { ContactSource } from '../src/services/imports/contactSource';
import type { DevEnvironment } from './environment';

export function createFakeContacts(_environment: DevEnvironment): ContactSource {
  return {};
}
