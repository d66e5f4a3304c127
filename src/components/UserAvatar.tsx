import type { ReactNode } from "react";
import { useSession } from "@/hooks/use-session";
import { Avatar } from "./ui/Avatar";

export function UserAvatar({ name, size }: { name: string; size?: number }): ReactNode {
  const email = useSession((session) => session.email ?? "");
  return <Avatar name={name} colorKey={email} size={size} />;
}
