import { createContext, useContext } from "react";

export const TodayContext = createContext<string | null>(null);

/** Returns the current YYYY-MM-DD date in the account's time zone, and re-renders at midnight. */
export function useToday(): string {
  const today = useContext(TodayContext);
  if (today === null) throw new Error("useToday requires a TodayProvider");
  return today;
}
