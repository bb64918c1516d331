import { Contact as DeviceContact, ContactField, requestPermissionsAsync } from 'expo-contacts';
import { openSettings } from 'expo-linking';
import { Platform } from 'react-native';

import type { Contact } from '../../domain/imports/importTypes';
import type { ContactSource } from '../../services/imports/contactSource';

const COMMON_FIELDS = [ContactField.FULL_NAME, ContactField.PHONES, ContactField.DATES] as const;

/** Android rejects the birthday field, and lists a birthday among the dates under this label. */
const ANDROID_BIRTHDAY_LABEL = 'birthday';

async function listContacts(): Promise<Contact[]> {
  const contacts = await DeviceContact.getAllDetails(
    Platform.OS === 'ios' ? [...COMMON_FIELDS, ContactField.BIRTHDAY] : COMMON_FIELDS,
  );
  return contacts.map(({ fullName, phones, dates, birthday }) => {
    const labelledDates = (dates ?? []).flatMap(({ label, date }) =>
      date ? { label: label ?? '', date } : [],
    );
    return {
      name: fullName ?? '',
      phone: phones?.[0]?.number ?? '',
      birthday: birthday ?? labelledDates.find(({ label }) => label === ANDROID_BIRTHDAY_LABEL)?.date ?? null,
      dates: labelledDates.filter(({ label }) => label !== ANDROID_BIRTHDAY_LABEL),
    };
  });
}

export function createDeviceContacts(): ContactSource {
  return {
    requestPermission: async () => (await requestPermissionsAsync()).granted,
    openSettings,
    listContacts,
  };
}
