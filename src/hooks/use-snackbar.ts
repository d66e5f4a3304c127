import { createContext, useContext } from "react";

export interface SnackbarMessage {
  text: string;
  action?: { label: string; onPress: () => void };
}

type ShowSnackbar = (message: SnackbarMessage) => void;

export const SnackbarContext = createContext<ShowSnackbar | null>(null);

export function useSnackbar(): ShowSnackbar {
  const showSnackbar = useContext(SnackbarContext);
  if (showSnackbar === null) {
    throw new Error("useSnackbar requires a SnackbarProvider");
  }
  return showSnackbar;
}
