import type { Contact } from '../../domain/imports/importTypes';

/** The device's address book. It is read only when the user imports it, so it is not part of onboarding. */
export interface ContactSource {
  /** Shows the system prompt if it has not been answered. Resolves to whether contacts may be read. */
  requestPermission(): Promise<boolean>;
  /** Opens the system screen where a denied permission can be granted. */
  openSettings(): Promise<void>;
  listContacts(): Promise<Contact[]>;
}
