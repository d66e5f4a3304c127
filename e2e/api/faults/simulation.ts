import { buildRecords } from "@dev/builders";
import type { TestPhone } from "@dev/testing/test-phone";
import type { Change, Records } from "@/logic/records";
import { createAccount, pullAllChanges } from "../../support/accounts";
import {
  readServerRecords,
  reconnectPhone,
  revokeSession,
  sendRequest,
  signInPhone,
  startPhone,
} from "../../support/phones";
import type { Stack } from "../../support/stack";
import { createEditHistory, type EditHistory } from "./edit-history";
import { ANNA } from "./fixtures";
import { PHONE_COUNT, type RequestFault, type Step } from "./random-steps";

export interface SimulationResult {
  history: EditHistory;
  /** The changes that the server applied, whether or not its response arrived. */
  appliedChanges: Change[];
  /** The records on both sides after each attempt that ended with the status `saved`. */
  savedStates: { phone: Records; server: Records }[];
  /** The state after all phones have synced without faults. */
  final: { phones: Records[]; server: Records; serverChanges: Change[] };
}

/** Runs `steps` in order. A phone is online only during its own step, so no timer affects the run. */
export async function runSimulation(stack: Stack, steps: Step[]): Promise<SimulationResult> {
  const account = await createAccount(stack, buildRecords({ contacts: [ANNA] }));
  const history = createEditHistory();
  const appliedChanges: Change[] = [];
  const savedStates: SimulationResult["savedStates"] = [];
  const pushes: RequestInit[] = [];
  const phones: TestPhone[] = [];

  async function deliverPush(push: RequestInit): Promise<Response> {
    const response = await fetch(`${stack.server.url}/sync`, push);
    if (!response.ok) return response;
    const { changes } = JSON.parse(push.body as string);
    const { results } = await response.clone().json();
    appliedChanges.push(...changes.filter((_, index) => results[index].status === "applied"));
    return response;
  }

  async function sendWithFault(
    phone: TestPhone,
    request: Request,
    fault?: RequestFault,
  ): Promise<Response> {
    const { method, headers } = request;
    const push = method === "PUT" ? { method, headers, body: await request.text() } : null;
    if (push) pushes.push(push);
    if (fault?.type === "lostRequest") throw new TypeError("simulated lost request");
    const response = await (push ? deliverPush(push) : sendRequest(request));
    if (fault?.type === "lostResponse") throw new TypeError("simulated lost response");
    if (fault?.type === "editBeforeResponse") history.applyEdit(phone, fault.edit);
    return response;
  }

  function setFaults(phone: TestPhone, faults: readonly RequestFault[]): void {
    const remainingFaults = [...faults];
    phone.services.fetch = (request) => sendWithFault(phone, request, remainingFaults.shift());
  }

  async function syncPhone(phone: TestPhone, faults: readonly RequestFault[]): Promise<void> {
    setFaults(phone, faults);
    await reconnectPhone(phone);
    const isSaved = phone.sync.getState().status === "saved";
    phone.setOnline(false);
    if (isSaved)
      savedStates.push({ phone: phone.getRecords(), server: await readServerRecords(account) });
  }

  async function runStep(step: Step): Promise<void> {
    const phone = phones[step.phoneIndex];
    switch (step.type) {
      case "edit":
        history.applyEdit(phone, step.edit);
        break;
      case "sync":
        await syncPhone(phone, step.faults);
        break;
      case "replayPush":
        if (pushes.length > 0) await deliverPush(pushes[step.pushIndex % pushes.length]);
        break;
      case "setClock":
        phone.services.clock.getTime = () => Date.now() + step.offsetMinutes * 60_000;
        break;
      case "restart":
        phones[step.phoneIndex] = await phone.restart();
        break;
      case "replaceSession":
        setFaults(phone, []);
        await revokeSession(phone);
        await reconnectPhone(phone);
        await signInPhone(stack, phone, account.email);
        phone.setOnline(false);
        break;
    }
  }

  while (phones.length < PHONE_COUNT) {
    const phone = await startPhone(stack, account);
    phone.setOnline(false);
    phones.push(phone);
  }
  for (const step of steps) await runStep(step);
  // The first round uploads everything, and the second distributes it.
  for (const phone of [...phones, ...phones]) await syncPhone(phone, []);

  const final = {
    phones: phones.map((phone) => phone.getRecords()),
    server: await readServerRecords(account),
    serverChanges: await pullAllChanges(account.api),
  };
  return { history, appliedChanges, savedStates, final };
}
