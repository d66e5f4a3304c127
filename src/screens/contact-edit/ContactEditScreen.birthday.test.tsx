import { buildContact, buildOccasion } from "@dev/builders";
import { renderContactDetail, renderNewContact } from "@dev/testing/contact-actions";
import { enterText, pickDateTime, pressButton } from "@dev/testing/phone-actions";
import DateTimePicker, { DateTimePickerAndroid } from "@react-native-community/datetimepicker";
import { screen, waitFor } from "@testing-library/react-native";
import { Platform } from "react-native";

async function pickBirthday(date) {
  await pressButton(/^Birthday:/);
  await pickDateTime(`${date}T12:00`);
}

function getPickerOptions() {
  return Platform.OS === "android"
    ? jest.mocked(DateTimePickerAndroid.open).mock.lastCall[0]
    : screen.UNSAFE_getByType(DateTimePicker).props;
}

describe("the birthday", () => {
  it("is saved without the picker's placeholder year, also on 29 February", async () => {
    const { getStored } = await renderNewContact();
    await pickBirthday("2000-02-29");

    await pressButton("Save");

    const expected = { birth_day: 29, birth_month: 2, birth_year: null };
    await waitFor(() => expect(getStored().contacts).toMatchObject([expected]));
  });

  it("is saved with a typed year", async () => {
    const { getStored } = await renderNewContact();
    await pickBirthday("2000-05-12");
    await enterText("Year (optional)", "1990");

    await pressButton("Save");

    const expected = { birth_day: 12, birth_month: 5, birth_year: 1990 };
    await waitFor(() => expect(getStored().contacts).toMatchObject([expected]));
  });

  it("fills the year field with a year that the user picked", async () => {
    await renderNewContact();

    await pickBirthday("1941-03-08");

    expect(screen.getByLabelText("Year (optional)")).toHaveDisplayValue("1941");
  });

  it("can be picked from 1900 until today", async () => {
    await renderNewContact();

    await pressButton(/^Birthday:/);

    expect(getPickerOptions()).toMatchObject({
      minimumDate: new Date("1900-01-01T12:00"),
      maximumDate: new Date("2026-04-20T12:00"),
    });
  });

  it("creates a yearly occasion with the default lead days", async () => {
    const { getStored } = await renderNewContact();
    await pickBirthday("1990-05-12");

    await pressButton("Save");

    const expected = { kind: "birthday", date: "1990-05-12", repeats_yearly: true, lead_days: 14 };
    await waitFor(() => expect(getStored().occasions).toMatchObject([expected]));
  });

  it.each([
    ["1991", "That year has no 29 February."],
    ["2092", "That date is in the future. The year is optional."],
    ["92", "Enter the year with four digits, like 1990."],
  ])("rejects 29 February with the year %s", async (year, expected) => {
    await renderNewContact();
    await pickBirthday("2000-02-29");
    await enterText("Year (optional)", year);

    await pressButton("Save");

    expect(await screen.findByRole("alert", { name: expected })).toBeVisible();
  });

  it("loses the year's error when the day is corrected", async () => {
    await renderNewContact();
    await pickBirthday("2000-02-29");
    await enterText("Year (optional)", "1991");
    await pressButton("Save");
    await screen.findByRole("alert");

    await pickBirthday("1991-02-28");

    await waitFor(() => expect(screen.queryByRole("alert")).not.toBeOnTheScreen());
  });

  it("is removed together with its occasion", async () => {
    const contact = buildContact({ birth_day: 12, birth_month: 5, birth_year: 1990 });
    const birthday = buildOccasion({
      id: contact.id,
      contact_id: contact.id,
      kind: "birthday",
      date: "1990-05-12",
    });
    const { getStored } = await renderContactDetail(contact, { occasions: [birthday] });
    await pressButton("Edit");
    await pressButton("Remove birthday");

    await pressButton("Save");

    const expected = {
      contacts: [{ birth_day: null, birth_month: null, birth_year: null }],
      occasions: [],
    };
    await waitFor(() => expect(getStored()).toMatchObject(expected));
  });
});
