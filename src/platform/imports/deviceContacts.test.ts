import { Contact } from 'expo-contacts';
import { Platform } from 'react-native';

import { createDeviceContacts } from './deviceContacts';

jest.mock('expo-contacts', () => ({
  Contact: Object.assign(jest.fn(), { getAllDetails: jest.fn() }),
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
});

test('does not request the birthday field on Android', async () => {
  jest.replaceProperty(Platform, 'OS', 'android');
  Contact.getAllDetails.mockResolvedValue([]);
  await createDeviceContacts().listContacts();
  expect(Contact.getAllDetails).toHaveBeenLastCalledWith(['fullName', 'phones', 'dates']);
});

test('reads NSDateComponentUndefined as an unknown year on iOS', async () => {
  const dates = [{ id: 'a', label: 'anniversary', date: { ...WEDDING, year: 2 ** 63 } }];
  Contact.getAllDetails.mockResolvedValue([{ id: '1', fullName: 'Noor', phones: [], dates, birthday: null }]);
  expect(await createDeviceContacts().listContacts()).toMatchObject([
    { dates: [{ date: { year: null, month: 9, day: 5 } }] },
  ]);
});

test('reads the other dates on Android when the library rejects the date of one contact', async () => {
  jest.replaceProperty(Platform, 'OS', 'android');
  const error = new Error("Invalid date format. Expected '--MM-DD' or 'YYYY-MM-DD', but was '19850412'");
  Contact.getAllDetails.mockRejectedValueOnce(error).mockResolvedValueOnce([
    { id: '1', fullName: 'Noor', phones: [] },
    { id: '2', fullName: 'Ana', phones: [] },
  ]);
  Contact.mockImplementation((id) => ({
    getDates: async () => (id === '1' ? Promise.reject(error) : [{ label: 'birthday', date: BIRTHDAY }]),
  }));
  expect(await createDeviceContacts().listContacts()).toMatchObject([
    { name: 'Noor', birthday: null },
    { name: 'Ana', birthday: BIRTHDAY },
  ]);
});

test('reports a denied permission', async () => {
  expect(await createDeviceContacts().requestPermission()).toBe(false);
});
