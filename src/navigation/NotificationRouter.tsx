import { useNavigation } from "@react-navigation/native";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { shallow } from "zustand/vanilla/shallow";
import { useCallAction } from "@/components/reminders/use-call-action";
import { useNotificationResponses } from "@/components/reminders/use-notification-responses";
import { useSnackbar } from "@/hooks/use-snackbar";
import { useStores } from "@/hooks/use-stores";
import type { StackRoutes, StackScreenProps } from "./routes";

type ContactRoute = "ContactDetail" | "ContactGiftIdeas";

/** Opens the screen of a tapped notification, and applies its call action. */
export function NotificationRouter(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation<StackScreenProps<"Home">["navigation"]>();
  const stores = useStores();
  const showSnackbar = useSnackbar();
  const applyCallAction = useCallAction();

  function openToday(): void {
    navigation.navigate("Home", { screen: "Today" }, { pop: true });
  }

  // navigate() would reuse the screen of another contact, with its state.
  function pushScreen(name: ContactRoute, params: StackRoutes[ContactRoute]): void {
    const topRoute = navigation.getState().routes.at(-1);
    const isOpen = topRoute?.name === name && shallow(topRoute.params, params);
    if (!isOpen) navigation.push(name, params);
  }

  useNotificationResponses(({ action, target }) => {
    if (target.screen === "today") {
      openToday();
      return;
    }
    const { contactId } = target;
    const contact = stores.records.getState().records.contacts.find(({ id }) => id === contactId);
    if (contact === undefined) {
      openToday();
      showSnackbar({ text: t("contacts.deleted.title") });
    } else if (target.screen === "gift_ideas") {
      pushScreen("ContactGiftIdeas", { contactId, occasionId: target.occasionId });
    } else {
      if (action !== "open") applyCallAction(action, contact);
      pushScreen("ContactDetail", { contactId });
    }
  });

  return null;
}
