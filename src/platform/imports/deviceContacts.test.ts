import { Contact } from 'expo-contacts';
import { Platform } from 'react-native';

import { createDeviceContacts } from './deviceContacts';

jest.mock('expo-contacts', () => ({
  Contact: { getAllDetails: jest.fn() },
  ContactField: { FULL_NAME: 'fullName', PHONES: 'phones', DATES: 'dates', BIRTHDAY: 'birthday' },
  requestPermissionsAsync: async () => ({ status: 'denied', granted: false, canAskAgain: false }),
}));

const BIRTHDAY = { year: null, month: 3, day: 14 };
const WEDDING = { year: 2009, month: 9, day: 5 };

afterEach(() => jest.restoreAllMocks());

test('reads the birthday field on iOS', async () => {
  Contact.getAllDetails.mockResolvedValue([
    { id: '1', fullName: 'Noor', phones: [{ id: 'p', number: '555' }], dates: [], birthday: BIRTHDAY },
  ]);
  expect(await createDeviceContacts().listContacts()).toEqual([
    { name: 'Noor', phone: '555', birthday: BIRTHDAY, dates: [] },
  ]);
});

test('takes the birthday from the dates on Android', async () => {
  jest.replaceProperty(Platform, 'OS', 'android');
  const dates = [
    { id: 'a', label: 'anniversary', date: WEDDING },
    { id: 'b', label: 'birthday', date: BIRTHDAY },
  ];
  Contact.getAllDetails.mockResolvedValue([{ id: '1', fullName: null, phones: [], dates }]);
  expect(await createDeviceContacts().listContacts()).toEqual([
    { name: '', phone: '', birthday: BIRTHDAY, dates: [{ label: 'anniversary', date: WEDDING }] },
  ]);
  expect(Contact.getAllDetails).toHaveBeenLastCalledWith(['fullName', 'phones', 'dates']);
});

test('reports a denied permission', async () => {
  expect(await createDeviceContacts().requestPermission()).toBe(false);
});
