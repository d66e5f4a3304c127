import fc from "fast-check";

export const PHONE_COUNT = 3;
const STEP_COUNT = 80;
// The server accepts a clock that is 4 minutes fast, and rejects one that is 60 minutes fast.
const CLOCK_OFFSETS_MINUTES = [-60, 0, 4, 60];

/** `targetIndex` selects among the candidates that exist when the edit is made, modulo their count. */
export interface EditChoice {
  action:
    | "addContact"
    | "editContact"
    | "deleteContact"
    | "addNote"
    | "editNote"
    | "deleteNote"
    | "restoreNote";
  targetIndex: number;
}

/** What happens to one request of a sync attempt. */
export type RequestFault =
  | { type: "none" | "lostRequest" | "lostResponse" }
  | { type: "editBeforeResponse"; edit: EditChoice };

export type Step = { phoneIndex: number } & (
  | { type: "edit"; edit: EditChoice }
  | { type: "sync"; faults: RequestFault[] }
  | { type: "replayPush"; pushIndex: number }
  | { type: "setClock"; offsetMinutes: number }
  | { type: "restart" | "replaceSession" }
);

const editArbitrary = fc.record<EditChoice>({
  // Most edits change the oldest contact or note, so that conflicts are frequent.
  action: fc.oneof(
    { weight: 6, arbitrary: fc.constantFrom("editContact", "editNote") },
    { weight: 3, arbitrary: fc.constantFrom("addContact", "addNote", "deleteNote", "restoreNote") },
    { weight: 1, arbitrary: fc.constantFrom("addNote", "deleteContact") },
  ),
  targetIndex: fc.constantFrom(0, 0, 0, 1, 2),
});

const faultArbitrary: fc.Arbitrary<RequestFault> = fc.oneof(
  {
    weight: 3,
    arbitrary: fc.record({ type: fc.constantFrom("none", "lostRequest", "lostResponse") }),
  },
  {
    weight: 2,
    arbitrary: fc.record({ type: fc.constant("editBeforeResponse"), edit: editArbitrary }),
  },
);

function createStepArbitrary(type: Step["type"], fields = {}): fc.Arbitrary<Step> {
  return fc.record({ type: fc.constant(type), phoneIndex: fc.nat(PHONE_COUNT - 1), ...fields });
}

const stepArbitrary = fc.oneof(
  { weight: 9, arbitrary: createStepArbitrary("edit", { edit: editArbitrary }) },
  {
    weight: 9,
    arbitrary: createStepArbitrary("sync", { faults: fc.array(faultArbitrary, { maxLength: 3 }) }),
  },
  { weight: 2, arbitrary: createStepArbitrary("replayPush", { pushIndex: fc.nat() }) },
  {
    weight: 2,
    arbitrary: createStepArbitrary("setClock", {
      offsetMinutes: fc.constantFrom(...CLOCK_OFFSETS_MINUTES),
    }),
  },
  { weight: 1, arbitrary: createStepArbitrary("restart") },
  { weight: 1, arbitrary: createStepArbitrary("replaceSession") },
);

const INITIAL_STEPS: Step[] = [
  { type: "setClock", phoneIndex: 0, offsetMinutes: 4 },
  { type: "setClock", phoneIndex: 1, offsetMinutes: 60 },
];

export function generateSteps(seed: number): Step[] {
  const randomSteps = fc.sample(stepArbitrary, { seed, numRuns: STEP_COUNT, unbiased: true });
  return [...INITIAL_STEPS, ...randomSteps];
}
