import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { ContactAvatar } from "@/components/ContactAvatar";
import { Button } from "@/components/ui/Button";
import { ButtonRow } from "@/components/ui/ButtonRow";
import { Card } from "@/components/ui/Card";
import { IconCircle } from "@/components/ui/IconCircle";
import { IconLabel } from "@/components/ui/IconLabel";
import { ListRow } from "@/components/ui/ListRow";
import { ThemedText } from "@/components/ui/ThemedText";
import { useFormats } from "@/hooks/use-formats";
import type { Contact } from "@/logic/records";
import type { RejectedChange } from "@/services/sync/rejected-changes";
import { SPACE } from "@/theme/metrics";
import { useTheme } from "@/theme/use-theme";
import { findFieldCause, getCauseText, getExcerpt } from "./rejection-texts";

interface RejectedChangeCardProps {
  rejection: RejectedChange;
  /** The contact that the change belongs to. Settings and deletions have none. */
  contact: Contact | undefined;
  onCorrect: () => void;
  onResend: () => void;
  onDiscard: () => void;
}

export function RejectedChangeCard({
  rejection,
  contact,
  onCorrect,
  onResend,
  onDiscard,
}: RejectedChangeCardProps): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const formats = useFormats();
  const { change } = rejection;
  const typeLabel = t(`sync.types.${change.type}`);
  const excerpt = getExcerpt(t, change);
  const isCorrectable = findFieldCause(rejection) !== undefined;
  const fallbackIcon = change.type === "settings" ? "settings-outline" : "document-text-outline";
  return (
    <Card>
      {contact ? (
        <ListRow
          leading={<ContactAvatar contact={contact} />}
          title={contact.name}
          titleVariant="bodyStrong"
          maxTitleLines={2}
          subtitle={typeLabel}
        />
      ) : (
        <ListRow
          leading={<IconCircle icon={fallbackIcon} />}
          title={typeLabel}
          titleVariant="bodyStrong"
        />
      )}
      <View style={styles.details}>
        {excerpt !== "" && (
          <View style={[styles.excerpt, { borderColor: colors.borderStrong }]}>
            <ThemedText variant="small" numberOfLines={3}>
              {excerpt}
            </ThemedText>
          </View>
        )}
        <IconLabel icon="alert-circle" color="gift" label={getCauseText(t, formats, rejection)} />
        <ButtonRow>
          <Button
            size="small"
            icon={isCorrectable ? "create-outline" : "refresh"}
            label={t(isCorrectable ? "sync.correct" : "common.retry")}
            onPress={isCorrectable ? onCorrect : onResend}
          />
          <Button
            size="small"
            variant="secondary"
            icon="trash-outline"
            label={t("common.discard.confirm")}
            onPress={onDiscard}
          />
        </ButtonRow>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  details: { gap: SPACE.md, paddingHorizontal: SPACE.lg, paddingBottom: SPACE.lg },
  excerpt: { borderLeftWidth: 2, paddingLeft: SPACE.md },
});
