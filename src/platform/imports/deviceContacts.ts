import { Contact as DeviceContact, ContactField, requestPermissionsAsync } from 'expo-contacts';
import { openSettings } from 'expo-linking';
import { Platform } from 'react-native';

import type { Contact, ContactDate } from '../../domain/imports/importTypes';
import type { ContactSource } from '../../services/imports/contactSource';

const NAME_AND_PHONES = [ContactField.FULL_NAME, ContactField.PHONES] as const;

/** Android rejects the birthday field, and lists a birthday among the dates under this label. */
const ANDROID_BIRTHDAY_LABEL = 'birthday';

interface ContactDetails {
  fullName: string | null;
  phones: { number?: string }[] | null;
  dates: { label?: string; date?: ContactDate }[] | null;
  birthday?: ContactDate | null;
}

/** Android stores dates as free text, and the library rejects a query that meets one in another format. */
async function listAndroidDetails(): Promise<ContactDetails[]> {
  try {
    return await DeviceContact.getAllDetails([...NAME_AND_PHONES, ContactField.DATES]);
  } catch {
    const contacts = await DeviceContact.getAllDetails(NAME_AND_PHONES);
    return Promise.all(
      contacts.map(async (contact) => ({
        ...contact,
        dates: await new DeviceContact(contact.id).getDates().catch(() => null),
      })),
    );
  }
}

function listIosDetails(): Promise<ContactDetails[]> {
  return DeviceContact.getAllDetails([...NAME_AND_PHONES, ContactField.DATES, ContactField.BIRTHDAY]);
}

/** On iOS, a labelled date without a year has `year` NSDateComponentUndefined, which is 2^63 - 1. */
function normalizeYear(date: ContactDate): ContactDate {
  return Number.isSafeInteger(date.year) ? date : { ...date, year: null };
}

function toContact({ fullName, phones, dates, birthday }: ContactDetails): Contact {
  const labelledDates = (dates ?? []).flatMap(({ label, date }) =>
    date ? { label: label ?? '', date: normalizeYear(date) } : [],
  );
  return {
    name: fullName ?? '',
    phone: phones?.[0]?.number ?? '',
    birthday: birthday ?? labelledDates.find(({ label }) => label === ANDROID_BIRTHDAY_LABEL)?.date ?? null,
    dates: labelledDates.filter(({ label }) => label !== ANDROID_BIRTHDAY_LABEL),
  };
}

async function listContacts(): Promise<Contact[]> {
  return (await (Platform.OS === 'ios' ? listIosDetails() : listAndroidDetails())).map(toContact);
}

export function createDeviceContacts(): ContactSource {
  return {
    requestPermission: async () => (await requestPermissionsAsync()).granted,
    openSettings,
    listContacts,
  };
}
