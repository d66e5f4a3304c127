import type { ReactNode } from "react";
import { Avatar } from "@/components/ui/Avatar";
import { useSession } from "@/hooks/use-session";

export function UserAvatar({ name, size }: { name: string; size: number }): ReactNode {
  const email = useSession((session) => session.email ?? "");
  return <Avatar name={name} colorKey={email} size={size} />;
}
