import { createContext, useContext } from "react";
import type { TodayModel } from "@/logic/today";

export const TodayModelContext = createContext<TodayModel | null>(null);

export function useTodayModel(): TodayModel {
  const model = useContext(TodayModelContext);
  if (model === null) throw new Error("useTodayModel requires a TodayModelProvider");
  return model;
}
