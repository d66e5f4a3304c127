import { createContext, useContext } from "react";

export interface SnackbarMessage {
  text: string;
  /** An open `EditorSheet` covers the snackbar, so it repeats the text of an error. */
  isError?: boolean;
  action?: { label: string; onPress: () => void };
}

type ShowSnackbar = (message: SnackbarMessage) => void;

export const SnackbarContext = createContext<ShowSnackbar | null>(null);
export const SnackbarErrorContext = createContext<string | undefined>(undefined);

export function useSnackbar(): ShowSnackbar {
  const showSnackbar = useContext(SnackbarContext);
  if (showSnackbar === null) {
    throw new Error("useSnackbar requires a SnackbarProvider");
  }
  return showSnackbar;
}

/** Returns the text of the visible snackbar if it reports an error. */
export function useSnackbarError(): string | undefined {
  return useContext(SnackbarErrorContext);
}
