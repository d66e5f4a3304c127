import { z } from "zod";
import { useLocalValue } from "@/hooks/use-local-value";
import { useServices } from "@/hooks/use-services";
import { useStores } from "@/hooks/use-stores";
import type { LocalValue } from "@/stores/local-values";

const draftSchema = z.object({
  id: z.string().optional(),
  body: z.string(),
  includesDiagnostics: z.boolean(),
});

type FeedbackDraft = z.infer<typeof draftSchema>;

const FEEDBACK_DRAFT: LocalValue<FeedbackDraft> = {
  name: "feedback-draft",
  scope: "account",
  schema: draftSchema,
  defaultValue: { body: "", includesDiagnostics: false },
};

interface FeedbackDraftControls {
  draft: FeedbackDraft;
  /**
   * Also assigns a new id. The server ignores a repeated id, so a retry is stored once, while text
   * that was edited after a lost response is still stored.
   */
  editDraft(fields: Partial<FeedbackDraft>): void;
  /** Empties the draft, unless it has been edited since it had `sentId`. */
  clearSentDraft(sentId: FeedbackDraft["id"]): void;
}

export function useFeedbackDraft(): FeedbackDraftControls {
  const { generateId } = useServices();
  const { localValues } = useStores();
  const [draft, setDraft] = useLocalValue(FEEDBACK_DRAFT);
  return {
    draft,
    editDraft: (fields) => setDraft({ ...draft, ...fields, id: generateId() }),
    clearSentDraft(sentId) {
      if (localValues.getValue(FEEDBACK_DRAFT).id === sentId) setDraft(FEEDBACK_DRAFT.defaultValue);
    },
  };
}
