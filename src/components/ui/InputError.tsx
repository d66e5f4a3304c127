import type { ReactNode } from "react";
import { View } from "react-native";
import { useAnnouncement } from "@/hooks/use-announcement";
import { IconLabel } from "./IconLabel";

export function InputError({ message }: { message: string | undefined }): ReactNode {
  useAnnouncement(message);
  if (!message) return null;
  return (
    <View accessible role="alert">
      <IconLabel icon="alert-circle" color="danger" label={message} />
    </View>
  );
}
