import { beforeEach, describe, expect } from "vitest";
import {
  getParentKey,
  getRecordKey,
  getUpdatedAtMs,
  isContactTombstone,
} from "@/services/sync/local-record";
import { it, listTexts } from "./fixtures";
import { generateSteps } from "./random-steps";
import { runSimulation, type SimulationResult } from "./simulation";

const SEED_COUNT = Number(process.env.CONVERGENCE_SEED_COUNT ?? 5);
const SEEDS = Array.from({ length: SEED_COUNT }, (_, index) => index + 1);

describe.each(SEEDS)("three phones after the random steps of seed %i", (seed) => {
  let result: SimulationResult;
  // Test phones can start only inside a test, so the first test runs the simulation for all.
  beforeEach(async ({ stack }) => {
    result ??= await runSimulation(stack, generateSteps(seed));
  });

  function isOfDeletedContact(change) {
    const contactKey = getParentKey(change) ?? getRecordKey(change);
    return result.history.edits.some(
      (edit) => isContactTombstone(edit) && getRecordKey(edit) === contactKey,
    );
  }

  function findFinalVersion(change) {
    return result.final.serverChanges.find((other) => getRecordKey(other) === getRecordKey(change));
  }

  it("hold the same records as the server", () => {
    const expected = listTexts(result.final.server);

    expect(result.final.phones.map(listTexts)).toEqual([expected, expected, expected]);
  });

  it("have uploaded every record", () => {
    const missingEdits = result.history.edits.filter(
      (edit) => !isOfDeletedContact(edit) && edit.type !== "tombstone" && !findFinalVersion(edit),
    );

    expect(missingEdits).toEqual([]);
  });

  it("lose an acknowledged change only to a newer one", () => {
    const lostChanges = result.appliedChanges
      .filter((change) => !isOfDeletedContact(change))
      .filter((change) => {
        const finalVersion = findFinalVersion(change);
        // A deleted note that was restored leaves no tombstone when its contact is deleted.
        if (!finalVersion) return change.type !== "tombstone";
        return getUpdatedAtMs(finalVersion) < getUpdatedAtMs(change);
      });

    expect(lostChanges).toEqual([]);
  });

  it("never lose an edit to a version that it replaced", () => {
    const finalTexts = listTexts(result.final.server);

    expect(finalTexts.filter((text) => result.history.replacedTexts.has(text))).toEqual([]);
  });

  it("bring back no deleted contact, nor its notes", () => {
    const records = result.final.serverChanges.filter(({ type }) => type !== "tombstone");

    expect(records.filter(isOfDeletedContact)).toEqual([]);
  });

  it("reported saved only with the same records as the server", () => {
    const actual = result.savedStates.map(({ phone }) => listTexts(phone));

    expect(actual).toEqual(result.savedStates.map(({ server }) => listTexts(server)));
  });
});
