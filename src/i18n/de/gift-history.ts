import type { Translations } from "../en";

export const giftHistory: Translations["giftHistory"] = {
  title: "Geschenke",
  add: "Geschenk hinzufügen",
  edit: "Geschenk bearbeiten",
  emptyTitle: "Noch keine Geschenke",
  emptyMessage: "Sammle hier Ideen und frühere Geschenke, damit du nichts doppelt schenkst.",
  status: { idea: "Idee", ordered: "Bestellt", given: "Verschenkt" },
  fields: {
    title: "Geschenk",
    price: "Preis in € (optional)",
    status: "Status",
    occasion: "Anlass",
  },
  titlePlaceholder: "Konzertkarten",
  noOccasion: "Kein bestimmter Anlass",
  viewProduct: "Produkt ansehen",
  removed: "Geschenk entfernt",
};
