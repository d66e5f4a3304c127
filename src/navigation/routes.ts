import type { NavigatorScreenParams } from "@react-navigation/native";
import type { NativeStackScreenProps } from "@react-navigation/native-stack";
import type { RecipientIds } from "@/components/gifts/use-recipient";
import type { GiftSearch } from "@/logic/gift-search";
import type { Product } from "@/logic/records";

export type DrawerRoutes = {
  Today: undefined;
  Contacts: undefined;
  GiftIdeas: undefined;
  Settings: undefined;
};

export type StackRoutes = {
  Welcome: undefined;
  CodeEntry: { email: string };
  Home: NavigatorScreenParams<DrawerRoutes> | undefined;
  YearAhead: undefined;
  ContactDetail: { contactId: string };
  /** Without parameters, creates a contact. */
  ContactEdit: { contactId: string } | undefined;
  AddressBookImport: undefined;
  /** Gift ideas for one contact. It is pushed, so that Back returns to the previous screen. */
  ContactGiftIdeas: { contactId: string; occasionId?: string };
  /** "More like this": continues `search` with the interests and category of `product`. */
  SimilarGiftIdeas: RecipientIds & { product: Product; search: GiftSearch };
  /** `search` is the one that suggested the product. */
  ProductDetail: RecipientIds & { productId: string; search?: GiftSearch };
  NotificationSettings: undefined;
  PrivacyPromise: undefined;
  Feedback: undefined;
  RejectedChanges: undefined;
};

export type StackScreenProps<TRoute extends keyof StackRoutes> = NativeStackScreenProps<
  StackRoutes,
  TRoute
>;

declare global {
  namespace ReactNavigation {
    interface RootParamList extends StackRoutes {}
  }
}
