import { useIsFocused } from "@react-navigation/native";
import { createContext, useContext, useEffect } from "react";

export const SnackbarOffsetContext = createContext<(offset: number) => void>(() => {});

/** Raises the snackbar by `offset` above the bottom safe area while the caller's screen is focused. */
export function useSnackbarOffset(offset: number): void {
  const setOffset = useContext(SnackbarOffsetContext);
  const isFocused = useIsFocused();
  useEffect(() => {
    if (!isFocused) return;
    setOffset(offset);
    return () => setOffset(0);
  }, [isFocused, offset, setOffset]);
}
