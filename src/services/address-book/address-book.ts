export type AddressBookAccess = "full" | "limited" | "denied";

export interface AddressBook {
  requestAccess(): Promise<AddressBookAccess>;
}
