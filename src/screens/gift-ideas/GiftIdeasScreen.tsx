import type { ReactNode } from "react";
import { GiftIdeas } from "./GiftIdeas";

export function GiftIdeasScreen(): ReactNode {
  return <GiftIdeas headerButton="menu" initialRecipientIds={{}} />;
}
