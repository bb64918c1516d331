import type { Contact } from '../src/domain/imports/importTypes';
import type { ContactSource } from '../src/services/imports/contactSource';
import { simulateFailure, type DevEnvironment } from './environment';

const NO_DETAILS: Omit<Contact, 'name'> = { phone: '', birthday: null, dates: [] };

/** Ana Ruiz is also in the sample life, and one contact has no name. */
const SAMPLE_CONTACTS: Contact[] = [
  { ...NO_DETAILS, name: 'Ana Ruiz', phone: '+34 600 000 101' },
  { name: 'Carmen Vidal', phone: '+34 600 000 102', birthday: { year: 1988, month: 6, day: 21 }, dates: [] },
  { ...NO_DETAILS, name: 'Daniel Okafor', birthday: { month: 11, day: 2 } },
  {
    ...NO_DETAILS,
    name: 'Irene Salas',
    birthday: { year: 1979, month: 3, day: 14 },
    dates: [{ label: 'anniversary', date: { year: 2009, month: 9, day: 5 } }],
  },
  { ...NO_DETAILS, name: 'Priya Raman', phone: '+34 600 000 105' },
  { ...NO_DETAILS, name: '', phone: '+34 600 000 106' },
];

/** Holds the sample contacts in every scenario. Its own failure mode is `denied`. */
export function createFakeContacts(environment: DevEnvironment): ContactSource {
  return {
    requestPermission: async () => environment.failureModes.contacts !== 'denied',
    async openSettings() {
      environment.failureModes.contacts = undefined;
    },
    async listContacts() {
      await simulateFailure(environment, 'contacts');
      return SAMPLE_CONTACTS;
    },
  };
}
