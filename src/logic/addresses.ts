import type { Address } from "./records";

export const EMPTY_ADDRESS: Address = { street: "", postcode: "", city: "", country: "" };

/** The street, the postcode with the city, and the country, without those that are empty. */
export function getAddressLines({ street, postcode, city, country }: Address): string[] {
  return [street, `${postcode} ${city}`.trim(), country].filter((line) => line !== "");
}
