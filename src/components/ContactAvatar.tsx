import type { ReactNode } from "react";
import type { CallStatus } from "@/logic/calls";
import type { Contact } from "@/logic/records";
import type { ColorName } from "@/theme/colors";
import { Avatar } from "./ui/Avatar";

export const CALL_STATUS_COLORS: Record<CallStatus, ColorName> = {
  on_track: "call",
  due_soon: "gift",
  overdue: "overdue",
};

interface ContactAvatarProps {
  contact: Pick<Contact, "id" | "name">;
  /** Drawn as a ring. The surrounding row must also state it, as text or in its label. */
  callStatus?: CallStatus;
  size?: number;
}

export function ContactAvatar({ contact, callStatus, size }: ContactAvatarProps): ReactNode {
  return (
    <Avatar
      name={contact.name}
      colorKey={contact.id}
      size={size}
      ringColor={callStatus && CALL_STATUS_COLORS[callStatus]}
    />
  );
}
