import type { ContactSource } from '../../services/imports/contactSource';

export function createDeviceContacts(): ContactSource {
  return {};
}
