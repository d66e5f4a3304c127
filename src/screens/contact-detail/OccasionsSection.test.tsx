import { buildContact, buildOccasion, buildSettings } from "@dev/builders";
import { editOnAnotherPhone, renderContactDetail } from "@dev/testing/contact-actions";
import { enterText, pickDateTime, pressButton } from "@dev/testing/phone-actions";
import { fireEvent, screen, userEvent, waitFor } from "@testing-library/react-native";
import { ScrollView } from "react-native";

const anna = buildContact({ birth_day: 12, birth_month: 5, birth_year: 1990 });
const anniversary = buildOccasion({ contact_id: anna.id, date: "2016-08-08" });

async function pickDate(date) {
  await pressButton(/^Date:/);
  await pickDateTime(`${date}T12:00`);
}

async function selectChip(name) {
  await userEvent.press(screen.getByRole("radio", { name }));
}

describe("the list of occasions", () => {
  it.each([
    ["Since 2016 · gift alert 14 days before", {}],
    ["Yearly · no gift alert", { date: "2000-08-08", has_year: false, lead_days: 0 }],
    ["Once, in 2027 · gift alert 14 days before", { date: "2027-08-08", repeats_yearly: false }],
    ["Took place in 2016", { repeats_yearly: false }],
  ])("describes an occasion as %j", async (expected, fields) => {
    await renderContactDetail(anna, { occasions: [{ ...anniversary, ...fields }] });

    expect(
      screen.getByRole("button", { name: `Anniversary, 8 August, ${expected}` }),
    ).toBeVisible();
  });
});

describe("a new occasion", () => {
  it("repeats yearly with the account's default lead days", async () => {
    const { getStored } = await renderContactDetail(anna, {
      settings: buildSettings({ default_lead_days: 21 }),
    });
    await pressButton("Add occasion");
    await pickDate("2000-08-08");

    await pressButton("Save");

    const expected = { date: "2000-08-08", has_year: false, repeats_yearly: true, lead_days: 21 };
    await waitFor(() => expect(getStored().occasions).toMatchObject([expected]));
  });

  it("takes the picker's year when it happens once", async () => {
    const { getStored } = await renderContactDetail(anna);
    await pressButton("Add occasion");
    fireEvent(screen.getByLabelText("Repeats every year"), "valueChange", false);
    await pickDate("2026-06-30");

    await pressButton("Save");

    const expected = { date: "2026-06-30", has_year: true, repeats_yearly: false };
    await waitFor(() => expect(getStored().occasions).toMatchObject([expected]));
  });

  it.each(["Give this occasion a title.", "Choose a day and month."])(
    "shows %j while it is empty",
    async (expected) => {
      await renderContactDetail(anna);
      await pressButton("Add occasion");
      await selectChip("Other occasion");

      await pressButton("Save");

      expect(await screen.findByRole("alert", { name: expected })).toBeOnTheScreen();
    },
  );

  it("scrolls to a missing date", async () => {
    await renderContactDetail(anna);
    await pressButton("Add occasion");
    fireEvent(screen.getByText("Date"), "layout", { nativeEvent: { layout: { y: 320 } } });

    await pressButton("Save");

    await waitFor(() => expect(ScrollView.prototype.scrollTo).toHaveBeenCalledWith({ y: 320 }));
  });

  it("is visible although it sorts below the first five", async () => {
    const occasions = Array.from({ length: 5 }, () =>
      buildOccasion({ contact_id: anna.id, date: "2016-08-08" }),
    );
    await renderContactDetail(anna, { occasions });
    await pressButton("Add occasion");
    await pickDate("2000-12-06");

    await pressButton("Save");

    expect(await screen.findByRole("button", { name: /, 6 December/ })).toBeVisible();
  });

  it("becomes the birth date of a contact without one", async () => {
    await renderContactDetail(buildContact());
    await pressButton("Add occasion");
    await pickDate("1941-03-08");

    await pressButton("Save");

    expect(await screen.findByText("Born 8 March 1941")).toBeVisible();
  });
});

describe("an existing occasion", () => {
  it("saves changed lead days", async () => {
    await renderContactDetail(anna);
    await pressButton(/^Birthday,/);
    await selectChip("30 days");

    await pressButton("Save");

    expect(await screen.findByText("Yearly · gift alert 30 days before")).toBeVisible();
  });

  it("keeps a field that another phone changed while the sheet was open", async () => {
    const app = await renderContactDetail(anna, { occasions: [anniversary] });
    await pressButton(/^Anniversary,/);
    await enterText("Title", "Wedding day");
    await editOnAnotherPhone(app, { type: "occasion", record: { ...anniversary, lead_days: 3 } });
    await screen.findByText(/gift alert 3 days before/, { includeHiddenElements: true });

    await pressButton("Save");

    await waitFor(() =>
      expect(app.getStored().occasions).toMatchObject([{ title: "Wedding day", lead_days: 3 }]),
    );
  });

  it("clears the birth date when the birthday is deleted", async () => {
    const { getStored } = await renderContactDetail(anna);
    await pressButton(/^Birthday,/);

    await pressButton("Delete");

    await waitFor(() => expect(getStored().contacts).toMatchObject([{ birth_day: null }]));
  });

  it("returns after a deletion on Undo", async () => {
    await renderContactDetail(anna, { occasions: [anniversary] });
    await pressButton(/^Anniversary,/);
    await pressButton("Delete");

    await pressButton("Undo");

    expect(await screen.findByRole("button", { name: /^Anniversary, 8 August/ })).toBeVisible();
  });
});
