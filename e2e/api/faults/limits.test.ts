import { buildContact, buildNote, buildRecords } from "@dev/builders";
import { requireSuccess } from "@dev/support/api-client";
import { describe, expect } from "vitest";
import { MAX_CONTACT_COUNT, MAX_RECORD_COUNT, MAX_REQUEST_BODY_BYTES } from "@/logic/limits";
import { getErrorBody } from "@/services/api/api-error";
import { createAccount } from "../../support/accounts";
import {
  editAndSync,
  editOffline,
  readServerRecords,
  reconnectPhone,
  startPhone,
} from "../../support/phones";
import {
  ANNA,
  buildContactEdit,
  buildContactWithNote,
  buildDeletion,
  buildNoteEdit,
  it,
  listTexts,
} from "./fixtures";

function buildNoteChanges(noteCount) {
  return Array.from({ length: noteCount }, () => ({
    type: "note",
    record: buildNote({ contact_id: ANNA.id }),
  }));
}

function createAccountWithContacts(stack, contactCount) {
  const otherContacts = Array.from({ length: contactCount - 1 }, () => buildContact());
  return createAccount(stack, buildRecords({ contacts: [ANNA, ...otherContacts] }));
}

/** Inserts the notes with SQL, because 150 pushes would take seconds. */
async function createAccountWithRecords(stack, recordCount) {
  const account = await createAccountWithContacts(stack, 1);
  await stack.database.query(
    `WITH owner AS (UPDATE users SET revision = revision + $3 WHERE email = $1 RETURNING id, revision)
     INSERT INTO notes (user_id, id, contact_id, body, created_at, updated_at, revision)
     SELECT owner.id, gen_random_uuid(), $2, 'Coffee', now(), now(), owner.revision - index
     FROM owner, generate_series(0, $3 - 1) AS index`,
    [account.email, ANNA.id, recordCount - 1],
  );
  return account;
}

describe.each([
  {
    limit: "contacts",
    maxCount: MAX_CONTACT_COUNT,
    createAccountOfSize: createAccountWithContacts,
  },
  { limit: "records", maxCount: MAX_RECORD_COUNT, createAccountOfSize: createAccountWithRecords },
])("at $maxCount $limit", ({ limit, maxCount, createAccountOfSize }) => {
  it("refuses one more on the phone, naming the limit", async ({ stack }) => {
    const phone = await startPhone(stack, await createAccountOfSize(stack, maxCount));

    const result = phone.applyEdits(buildContactEdit("Ben"));

    expect(result).toEqual({ status: "limit_exceeded", limit, maxCount });
  });

  it("keeps and marks an offline edit that no longer fits", async ({ stack }) => {
    const account = await createAccountOfSize(stack, maxCount - 1);
    const phone = await startPhone(stack, account);
    editOffline(phone, buildContactEdit("Ben"));
    await requireSuccess(
      account.api.PUT("/sync", { body: { changes: [buildContactEdit("Clara")] } }),
    );

    await reconnectPhone(phone);

    expect(phone.sync.getState()).toMatchObject({
      status: "failed",
      rejectedChanges: [
        {
          change: { record: { name: "Ben" } },
          code: "limit_exceeded",
          field: limit,
          limit: maxCount,
        },
      ],
    });
  });
});

it("stores offline edits that fit once a contact's notes are deleted with it", async ({
  stack,
}) => {
  const account = await createAccountWithRecords(stack, MAX_RECORD_COUNT);
  const phone = await startPhone(stack, account);
  editOffline(phone, buildDeletion("contact", ANNA.id));
  editOffline(phone, ...buildContactWithNote("Ben", "Tea"));

  await reconnectPhone(phone);

  expect(listTexts(await readServerRecords(account))).toEqual(["Ben", "Tea"]);
});

describe("with more than 200 changes", () => {
  it("refuses them in one request, naming the limit", async ({ stack, account }) => {
    const phone = await startPhone(stack, account);

    const errorBody = await phone.api
      .pushChanges({ changes: buildNoteChanges(201) })
      .catch(getErrorBody);

    expect(errorBody).toMatchObject({ code: "limit_exceeded", field: "changes", limit: 200 });
  });

  it("delivers 5,000 records, uploaded 150 at a time, to a second phone", async ({
    stack,
    account,
  }) => {
    const phone = await startPhone(stack, account);
    const edits = buildNoteChanges(5000);
    for (let offset = 0; offset < edits.length; offset += 150) {
      await editAndSync(phone, ...edits.slice(offset, offset + 150));
    }

    const secondPhone = await startPhone(stack, account);

    expect(secondPhone.getRecords().notes).toHaveLength(5000);
  });
});

describe.each([
  {
    problem: "is invalid",
    body: "x".repeat(2001),
    rejection: { code: "invalid_field", field: "body" },
  },
  {
    problem: "exceeds 4 MiB",
    body: "x".repeat(MAX_REQUEST_BODY_BYTES),
    rejection: { code: "limit_exceeded", field: "bytes", limit: MAX_REQUEST_BODY_BYTES },
  },
])("when one of 450 offline changes $problem", ({ body, rejection }) => {
  const edits = [...buildNoteChanges(100), buildNoteEdit(body), ...buildNoteChanges(349)];

  it("stores the other 449", async ({ stack, account }) => {
    const phone = await startPhone(stack, account);
    editOffline(phone, ...edits);

    await reconnectPhone(phone);

    expect((await readServerRecords(account)).notes).toHaveLength(449);
  });

  it("reports failed, and lists that change for correction", async ({ stack, account }) => {
    const phone = await startPhone(stack, account);
    editOffline(phone, ...edits);

    await reconnectPhone(phone);

    expect(phone.sync.getState()).toMatchObject({ status: "failed", rejectedChanges: [rejection] });
  });
});
