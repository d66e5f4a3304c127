export const giftHistory = {
  title: "Gifts",
  add: "Add gift",
  edit: "Edit gift",
  emptyTitle: "No gifts yet",
  emptyMessage: "Keep ideas and past gifts here, so you never give the same thing twice.",
  status: { idea: "Idea", ordered: "Ordered", given: "Given" },
  fields: { title: "Gift", price: "Price in € (optional)", status: "Status", occasion: "Occasion" },
  titlePlaceholder: "Concert tickets",
  noOccasion: "No particular occasion",
  viewProduct: "View product",
  removed: "Gift removed",
};
