import { useNavigation } from "@react-navigation/native";
import { type ReactNode, useDeferredValue, useRef, useState } from "react";
import { useTranslation } from "react-i18next";
import { type FlatList, StyleSheet, View } from "react-native";
import { Button } from "@/components/ui/Button";
import { IconButton } from "@/components/ui/IconButton";
import { InputFrame } from "@/components/ui/InputFrame";
import { SearchBox } from "@/components/ui/SearchBox";
import { StatusView } from "@/components/ui/StatusView";
import { useIsNarrowLayout } from "@/hooks/use-is-narrow-layout";
import { cleanText } from "@/logic/text";
import { SCREEN_PADDING, SPACE } from "@/theme/metrics";
import { AddContactButton } from "./AddContactButton";
import { ContactList } from "./ContactList";

export function SearchableContacts(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isNarrow = useIsNarrowLayout();
  const listRef = useRef<FlatList>(null);
  const [typedQuery, setTypedQuery] = useState("");
  const query = useDeferredValue(cleanText(typedQuery));

  function changeQuery(nextQuery: string): void {
    setTypedQuery(nextQuery);
    listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }

  return (
    <>
      <View style={styles.toolbar}>
        <View style={styles.search}>
          <SearchBox
            label={t(isNarrow ? "contacts.search.shortLabel" : "contacts.search.label")}
            query={typedQuery}
            onChange={changeQuery}
          />
        </View>
        <InputFrame>
          <IconButton
            icon="download-outline"
            color="link"
            label={t("common.noContacts.import")}
            onPress={() => navigation.navigate("AddressBookImport")}
          />
        </InputFrame>
      </View>
      <ContactList
        ref={listRef}
        query={query}
        noMatchView={
          <StatusView
            icon="search"
            title={t("contacts.search.noMatchTitle")}
            message={t("contacts.search.noMatchMessage", { query })}
          >
            <Button
              variant="secondary"
              label={t("contacts.search.showAll")}
              onPress={() => changeQuery("")}
            />
          </StatusView>
        }
      />
      <AddContactButton />
    </>
  );
}

const styles = StyleSheet.create({
  toolbar: {
    flexDirection: "row",
    gap: SPACE.sm,
    paddingHorizontal: SCREEN_PADDING,
    paddingTop: SPACE.xs,
    paddingBottom: SPACE.sm,
  },
  search: { flex: 1 },
});
