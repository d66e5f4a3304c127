import { useCallback, useId, useState } from "react";

interface SheetState<TValue> {
  isOpen: boolean;
  openCount: number;
  /** The argument of the latest `openSheet` call. It stays set while the sheet closes. */
  value?: TValue;
}

interface SheetControls<TValue> extends Omit<SheetState<TValue>, "openCount"> {
  /** Changes on each opening. As the sheet component's `key`, it resets that component's form. */
  key: string;
  openSheet(value: TValue): void;
  closeSheet(): void;
}

export function useSheet<TValue = void>(): SheetControls<TValue> {
  const sheetId = useId();
  const [state, setState] = useState<SheetState<TValue>>({ isOpen: false, openCount: 0 });
  const openSheet = useCallback(
    (value: TValue) =>
      setState(({ openCount }) => ({ isOpen: true, openCount: openCount + 1, value })),
    [],
  );
  const closeSheet = useCallback(
    () => setState((previous) => ({ ...previous, isOpen: false })),
    [],
  );
  const { isOpen, value, openCount } = state;
  return { isOpen, value, key: `${sheetId}:${openCount}`, openSheet, closeSheet };
}
