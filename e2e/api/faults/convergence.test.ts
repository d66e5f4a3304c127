import { beforeEach, describe, expect } from "vitest";
import {
  getParentKey,
  getRecordKey,
  getUpdatedAtMs,
  isContactTombstone,
  stampEdit,
} from "@/services/sync/local-record";
import { it, listTexts } from "./fixtures";
import { generateSteps } from "./random-steps";
import { runSimulation, type SimulationResult } from "./simulation";

const SEED_COUNT = Number(process.env.CONVERGENCE_SEED_COUNT ?? 5);
const SEEDS = Array.from({ length: SEED_COUNT }, (_, index) => index + 1);

function resetUpdatedAt(edit) {
  return stampEdit(edit, 0);
}

describe.each(SEEDS)("three phones after the random steps of seed %i", (seed) => {
  let result: SimulationResult;
  // Test phones can start only inside a test, so the first test runs the simulation for all.
  beforeEach(async ({ stack }) => {
    result ??= await runSimulation(stack, generateSteps(seed));
  });

  function belongsToDeletedContact(change) {
    const contactKey = getParentKey(change) ?? getRecordKey(change);
    return result.lastEdits.filter(isContactTombstone).map(getRecordKey).includes(contactKey);
  }

  function isLost(change) {
    const finalVersion = result.final.serverChanges.find(
      (other) => getRecordKey(other) === getRecordKey(change),
    );
    // A deleted note that was restored leaves no tombstone when its contact is deleted.
    if (!finalVersion) return change.type !== "tombstone";
    return getUpdatedAtMs(finalVersion) < getUpdatedAtMs(change);
  }

  it("hold the same records as the server", () => {
    const expected = listTexts(result.final.server);

    expect(result.final.phones.map(listTexts)).toEqual([expected, expected, expected]);
  });

  it("have each uploaded their last edit of every record", () => {
    const uploadedEdits = result.receivedChanges
      .filter(({ status }) => status !== "rejected")
      .map(({ change }) => resetUpdatedAt(change));

    const expected = result.lastEdits.filter((edit) => !belongsToDeletedContact(edit));
    expect(uploadedEdits).toEqual(expect.arrayContaining(expected.map(resetUpdatedAt)));
  });

  it("lose an acknowledged change only to a newer one", () => {
    const appliedChanges = result.receivedChanges
      .filter(({ change, status }) => status === "applied" && !belongsToDeletedContact(change))
      .map(({ change }) => change);

    expect(appliedChanges.filter(isLost)).toEqual([]);
  });

  it("never lost an edit to a version that it replaced", () => {
    expect(result.revertedTexts).toEqual([]);
  });

  it("bring back no deleted contact, nor its notes", () => {
    const records = result.final.serverChanges.filter(({ type }) => type !== "tombstone");

    expect(records.filter(belongsToDeletedContact)).toEqual([]);
  });

  it("reported saved only with the same records as the server", () => {
    const actual = result.savedStates.map(({ phone }) => listTexts(phone));

    expect(actual).toEqual(result.savedStates.map(({ server }) => listTexts(server)));
  });
});
