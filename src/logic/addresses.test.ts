import { describe, expect, it } from "vitest";
import { EMPTY_ADDRESS, getAddressLines } from "./addresses";

describe("getAddressLines", () => {
  it("puts the postcode and the city on one line", () => {
    const address = {
      street: "Lindenweg 4",
      postcode: "79098",
      city: "Freiburg",
      country: "Germany",
    };

    expect(getAddressLines(address)).toEqual(["Lindenweg 4", "79098 Freiburg", "Germany"]);
  });

  it("leaves out empty fields", () => {
    expect(getAddressLines({ ...EMPTY_ADDRESS, city: "Freiburg" })).toEqual(["Freiburg"]);
  });
});
