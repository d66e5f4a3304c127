import type { Translations } from "../en";
import { addressBook } from "./address-book";
import { auth } from "./auth";
import { calls } from "./calls";
import { common } from "./common";
import { contactDetail } from "./contact-detail";
import { contactEdit } from "./contact-edit";
import { contacts } from "./contacts";
import { feedback } from "./feedback";
import { giftHistory } from "./gift-history";
import { giftIdeas } from "./gift-ideas";
import { labels } from "./labels";
import { notifications } from "./notifications";
import { onboarding } from "./onboarding";
import { privacy } from "./privacy";
import { product } from "./product";
import { reminders } from "./reminders";
import { settings } from "./settings";
import { sync } from "./sync";
import { today } from "./today";
import { validation } from "./validation";
import { yearAhead } from "./year-ahead";

export const de: Translations = {
  addressBook,
  auth,
  calls,
  common,
  contactDetail,
  contactEdit,
  contacts,
  feedback,
  giftHistory,
  giftIdeas,
  labels,
  notifications,
  onboarding,
  privacy,
  product,
  reminders,
  settings,
  sync,
  today,
  validation,
  yearAhead,
};
