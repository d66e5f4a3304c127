import {
  Contact,
  ContactField,
  type ContactsPermissionResponse,
  getPermissionsAsync,
  requestPermissionsAsync,
} from "expo-contacts";
import { Platform } from "react-native";
import type { AddressBook, AddressBookAccess } from "./address-book";
import { readAndroidDatesByContactId } from "./android-dates";
import { convertNativeContact, type NativeContact } from "./native-contact";

const BASE_FIELDS = [ContactField.FULL_NAME, ContactField.PHONES, ContactField.ADDRESSES] as const;

function convertPermission(permission: ContactsPermissionResponse): AddressBookAccess {
  if (!permission.granted) return "denied";
  return permission.accessPrivileges === "limited" ? "limited" : "full";
}

function readIosContacts(): Promise<NativeContact[]> {
  return Contact.getAllDetails([...BASE_FIELDS, ContactField.DATES, ContactField.BIRTHDAY]);
}

// Android rejects ContactField.BIRTHDAY: the birthday is one of the dates.
async function readAndroidContacts(): Promise<NativeContact[]> {
  try {
    return await Contact.getAllDetails([...BASE_FIELDS, ContactField.DATES]);
  } catch {
    // One date that is neither YYYY-MM-DD nor --MM-DD fails the query for all contacts.
    const contacts = await Contact.getAllDetails(BASE_FIELDS);
    const datesByContactId = await readAndroidDatesByContactId();
    return contacts.map((contact) => ({ ...contact, dates: datesByContactId.get(contact.id) }));
  }
}

export const nativeAddressBook: AddressBook = {
  getAccess: async () => convertPermission(await getPermissionsAsync()),
  requestAccess: async () => convertPermission(await requestPermissionsAsync()),

  async extendLimitedAccess() {
    await Contact.presentAccessPicker();
  },

  async readEntries() {
    const readContacts = Platform.OS === "android" ? readAndroidContacts : readIosContacts;
    return (await readContacts()).map(convertNativeContact);
  },
};
