import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { ProductImage } from "@/components/gifts/ProductImage";
import { useRecipient } from "@/components/gifts/use-recipient";
import { Card } from "@/components/ui/Card";
import { ListRow } from "@/components/ui/ListRow";
import { Screen } from "@/components/ui/Screen";
import { getSimilarSearch } from "@/logic/gift-search";
import { getShortName } from "@/logic/names";
import type { StackScreenProps } from "@/navigation/routes";
import { GiftSearchView } from "./GiftSearchView";

export function SimilarGiftIdeasScreen({
  route: { params },
}: StackScreenProps<"SimilarGiftIdeas">): ReactNode {
  const { t } = useTranslation();
  const recipient = useRecipient(params);
  const { product, search } = params;
  return (
    <Screen>
      <GiftSearchView
        headerButton="back"
        title={t("giftIdeas.moreLikeThis")}
        recipient={recipient}
        initialSearch={getSimilarSearch(search, product)}
      >
        <Card>
          <ListRow
            leading={<ProductImage productId={product.id} variant="thumbnail" />}
            title={t("giftIdeas.similarTo", { title: product.title })}
            titleVariant="bodyStrong"
            maxTitleLines={2}
            subtitle={
              recipient &&
              t("giftIdeas.recipient.name", { name: getShortName(recipient.contact.name) })
            }
          />
        </Card>
      </GiftSearchView>
    </Screen>
  );
}
