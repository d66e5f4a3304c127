import { useTranslation } from "react-i18next";
import { useRecords } from "@/hooks/use-records";
import { useSaveEdits } from "@/hooks/use-save-edits";
import { useServices } from "@/hooks/use-services";
import { useSheet } from "@/hooks/use-sheet";
import { useToday } from "@/hooks/use-today";
import { buildDeleteEdits } from "@/logic/edits";
import { buildBookmarkEdits, findProductGift, getRecipient, type Recipient } from "@/logic/gifts";
import { getShortName } from "@/logic/names";
import type { Product } from "@/logic/records";
import type { RecipientSheetProps } from "./RecipientSheet";

interface Bookmarks {
  isBookmarked(product: Product): boolean;
  toggleBookmark(product: Product): void;
  /** For the `RecipientSheet` that `toggleBookmark` opens when there is no recipient. */
  recipientSheetProps: RecipientSheetProps;
}

/** A bookmark is a gift with the status `idea`. */
export function useBookmarks(recipient: Recipient | null): Bookmarks {
  const { t } = useTranslation();
  const { clock, generateId } = useServices();
  const records = useRecords();
  const today = useToday();
  const saveEdits = useSaveEdits();
  const sheet = useSheet<Product>();
  const gifts = recipient?.gifts ?? [];

  function addBookmark(product: Product, owner: Recipient): void {
    saveEdits(buildBookmarkEdits(product, owner, { giftId: generateId(), now: clock.getTime() }), {
      undoMessage: t("giftIdeas.bookmark.saved", { name: getShortName(owner.contact.name) }),
    });
  }

  return {
    isBookmarked: (product) => findProductGift(gifts, product.id, "idea") !== undefined,
    toggleBookmark(product) {
      const idea = findProductGift(gifts, product.id, "idea");
      if (idea) {
        saveEdits(buildDeleteEdits("gift", idea.id), {
          undoMessage: t("giftIdeas.bookmark.removed"),
        });
      } else if (recipient) {
        addBookmark(product, recipient);
      } else {
        sheet.openSheet(product);
      }
    },
    recipientSheetProps: {
      isOpen: sheet.isOpen,
      onClose: sheet.closeSheet,
      onSelect(contact) {
        if (sheet.value) addBookmark(sheet.value, getRecipient(contact, records, today));
      },
    },
  };
}
