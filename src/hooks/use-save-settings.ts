import type { Draft, Settings } from "@/logic/records";
import { useSaveEdits } from "./use-save-edits";
import { useStores } from "./use-stores";

/** Returns a function that saves `fields` onto the settings as they are when it is called. */
export function useSaveSettings(): (fields: Partial<Draft<Settings>>) => void {
  const { records } = useStores();
  const saveEdits = useSaveEdits();
  return (fields) => {
    const { settings } = records.getState().records;
    saveEdits([{ type: "settings", record: { ...settings, ...fields } }]);
  };
}
