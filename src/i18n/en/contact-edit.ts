export const contactEdit = {
  newTitle: "New contact",
  editTitle: "Edit contact",
  name: "Name",
  relation: "Relation",
  birthday: "Birthday",
  clearBirthday: "Remove birthday",
  date: { monthDay: "Day and month", year: "Year", optionalYear: "Year (optional)" },
  deleted: {
    title: "Deleted on another phone",
    message: "This contact is gone, but you can save the details below as a new one.",
    saveAsNew: "Save as new contact",
  },
  phone: {
    title: "Phone number",
    message: "Lets you call or send a message straight from Dearday.",
    label: "Number",
  },
  address: {
    title: "Delivery address",
    message: "We copy it for you when you send a gift.",
    street: "Street and number",
    postcode: "Postcode",
    city: "City",
    country: "Country",
  },
};
