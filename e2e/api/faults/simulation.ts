import { buildRecords } from "@dev/builders";
import type { TestPhone } from "@dev/testing/test-phone";
import type { Change, Edit, Records } from "@/logic/records";
import type { Schemas } from "@/services/api/api";
import { type Account, createAccount, pullAllChanges } from "../../support/accounts";
import {
  readServerRecords,
  reconnectPhone,
  revokeSession,
  sendRequest,
  signInPhone,
  startPhone,
} from "../../support/phones";
import type { Stack } from "../../support/stack";
import { createEditHistory } from "./edit-history";
import { ANNA } from "./fixtures";
import { PHONE_COUNT, type RequestFault, type Step } from "./random-steps";

export interface SimulationResult {
  lastEdits: Edit[];
  /** Each change that reached the server, whether or not the response reached the phone. */
  receivedChanges: { change: Change; status: Schemas["ChangeStatus"] }[];
  /** The texts that reappeared on a phone after its user had overwritten or deleted them. */
  revertedTexts: string[];
  /** The records on both sides after each attempt that ended with the status `saved`. */
  savedStates: { phone: Records; server: Records }[];
  /** The state after all phones have synced without faults. */
  final: { phones: Records[]; server: Records; serverChanges: Change[] };
}

async function startOfflinePhones(stack: Stack, account: Account): Promise<TestPhone[]> {
  const phones: TestPhone[] = [];
  while (phones.length < PHONE_COUNT) phones.push(await startPhone(stack, account));
  for (const phone of phones) phone.setOnline(false);
  return phones;
}

/** Runs `steps` in order. A phone is online only during its own step, so no timer affects the run. */
export async function runSimulation(stack: Stack, steps: Step[]): Promise<SimulationResult> {
  const account = await createAccount(stack, buildRecords({ contacts: [ANNA] }));
  const phones = await startOfflinePhones(stack, account);
  const history = createEditHistory(phones);
  const receivedChanges: SimulationResult["receivedChanges"] = [];
  const revertedTexts: string[] = [];
  const savedStates: SimulationResult["savedStates"] = [];
  const pushes: RequestInit[] = [];

  async function deliverPush(push: RequestInit): Promise<Response> {
    const response = await fetch(`${stack.server.url}/sync`, push);
    if (!response.ok) return response;
    const { changes } = JSON.parse(push.body as string);
    const { results } = await response.clone().json();
    receivedChanges.push(
      ...changes.map((change, index) => ({ change, status: results[index].status })),
    );
    return response;
  }

  /** Applies one of `faults` to each of the phone's next requests. */
  function setFaults(phoneIndex: number, faults: readonly RequestFault[]): void {
    const remainingFaults = [...faults];
    phones[phoneIndex].services.fetch = async (request) => {
      const fault = remainingFaults.shift();
      const { method, headers } = request;
      const push = method === "PUT" ? { method, headers, body: await request.text() } : null;
      if (push) pushes.push(push);
      if (fault?.type === "lostRequest") throw new TypeError("simulated lost request");
      const response = await (push ? deliverPush(push) : sendRequest(request));
      if (fault?.type === "lostResponse") throw new TypeError("simulated lost response");
      if (fault?.type === "editBeforeResponse") history.applyEdit(phoneIndex, fault.edit);
      return response;
    };
  }

  async function syncPhone(phoneIndex: number, faults: readonly RequestFault[]): Promise<void> {
    const phone = phones[phoneIndex];
    setFaults(phoneIndex, faults);
    await reconnectPhone(phone);
    const isSaved = phone.sync.getState().status === "saved";
    phone.setOnline(false);
    revertedTexts.push(...history.listRevertedTexts(phoneIndex));
    if (isSaved) {
      savedStates.push({ phone: phone.getRecords(), server: await readServerRecords(account) });
    }
  }

  async function runStep(step: Step): Promise<void> {
    const { phoneIndex } = step;
    const phone = phones[phoneIndex];
    switch (step.type) {
      case "edit":
        history.applyEdit(phoneIndex, step.edit);
        break;
      case "sync":
        await syncPhone(phoneIndex, step.faults);
        break;
      case "replayPush":
        if (pushes.length > 0) await deliverPush(pushes[step.pushIndex % pushes.length]);
        break;
      case "setClock":
        phone.services.clock.getTime = () => Date.now() + step.offsetMinutes * 60_000;
        break;
      case "restart":
        phones[phoneIndex] = await phone.restart();
        break;
      case "replaceSession":
        setFaults(phoneIndex, []);
        await revokeSession(phone);
        await reconnectPhone(phone);
        await signInPhone(stack, phone, account.email);
        phone.setOnline(false);
        break;
    }
  }

  for (const step of steps) await runStep(step);
  // The first round uploads everything, and the second distributes it.
  for (const phoneIndex of [...phones.keys(), ...phones.keys()]) await syncPhone(phoneIndex, []);

  const final = {
    phones: phones.map((phone) => phone.getRecords()),
    server: await readServerRecords(account),
    serverChanges: await pullAllChanges(account.api),
  };
  return { lastEdits: history.listLastEdits(), receivedChanges, revertedTexts, savedStates, final };
}
