import { once } from "node:events";
import { createServer, request } from "node:http";
import { text } from "node:stream/consumers";
import * as Sentry from "@sentry/react-native";
import { createSentryCrashReporter } from "./sentry-crash-reporter";

const CONTACT_NAME = "Anna Berger";

let envelopes = [];
let isSinkReachable = true;

const sink = createServer(async (incomingRequest, response) => {
  if (!isSinkReachable) {
    response.destroy();
    return;
  }
  envelopes.push(await text(incomingRequest));
  response.end("{}");
});

// The preset's fetch is backed by a mocked native module and opens no connection.
async function fetchOverNodeHttp(url, { method, body }) {
  const [response] = await once(request(url, { method, agent: false }).end(body), "response");
  response.resume();
  return { status: response.statusCode, headers: new Map() };
}

// The SDK wraps the global handler once, during its first initialisation.
const reactNativeErrorHandler = jest.fn();

function createReporter() {
  return createSentryCrashReporter(`http://publickey@127.0.0.1:${sink.address().port}/1`);
}

async function reportAndFlush(reporter, error) {
  reporter.reportError(error);
  await Sentry.flush();
}

function getReceivedEvents() {
  return envelopes.map((envelope) => JSON.parse(envelope.split("\n")[2]));
}

beforeAll(async () => {
  globalThis.fetch = fetchOverNodeHttp;
  ErrorUtils.setGlobalHandler(reactNativeErrorHandler);
  await once(sink.listen(0, "127.0.0.1"), "listening");
});

beforeEach(() => {
  envelopes = [];
  isSinkReachable = true;
  jest.replaceProperty(globalThis, "__DEV__", false);
});

afterEach(async () => {
  await Sentry.close();
  Sentry.getCurrentScope().setClient(undefined);
});

afterAll(() => {
  sink.close();
});

it("does not start the SDK without a DSN", () => {
  createSentryCrashReporter(undefined).reportError(new Error("Save failed"));

  expect(Sentry.getClient()).toBeUndefined();
});

it("sends the error's type and stack", async () => {
  function saveContact() {
    return new TypeError(`Cannot save ${CONTACT_NAME}`);
  }

  await reportAndFlush(createReporter(), saveContact());

  const [exception] = getReceivedEvents()[0].exception.values;
  expect(exception.type).toBe("TypeError");
  expect(exception.stacktrace.frames.at(-1).function).toBe("saveContact");
});

it.each([
  ["the message", new Error(`Cannot save ${CONTACT_NAME}`)],
  ["a message line that resembles a stack frame", new Error(`Failed:\n${CONTACT_NAME} 12/5`)],
  ["the cause", new Error("Save failed", { cause: new Error(CONTACT_NAME) })],
  ["a property", Object.assign(new Error("Save failed"), { contact: { name: CONTACT_NAME } })],
  ["a thrown string", CONTACT_NAME],
  ["a thrown object", { name: CONTACT_NAME }],
])("omits a contact's name in %s", async (_description, error) => {
  await reportAndFlush(createReporter(), error);

  expect(envelopes).toEqual([expect.not.stringMatching(/Anna|Berger/)]);
});

it("omits breadcrumbs, the user and extra data", async () => {
  const reporter = createReporter();
  Sentry.addBreadcrumb({ message: `Pressed ${CONTACT_NAME}` });
  Sentry.setUser({ username: CONTACT_NAME });
  Sentry.setExtra("contact", CONTACT_NAME);

  await reportAndFlush(reporter, new Error("Save failed"));

  expect(envelopes).toEqual([expect.not.stringMatching(/Anna|Berger/)]);
});

it("drops an event while the sink is unreachable", async () => {
  const reporter = createReporter();
  isSinkReachable = false;
  await reportAndFlush(reporter, new RangeError("Reported offline"));
  isSinkReachable = true;

  await reportAndFlush(reporter, new TypeError("Reported online"));

  const errorTypes = getReceivedEvents().map((event) => event.exception.values[0].type);
  expect(errorTypes).toEqual(["TypeError"]);
});

it("delivers a fatal error before React Native handles it", async () => {
  createReporter();
  const eventsAtExit = new Promise((resolve) => {
    reactNativeErrorHandler.mockImplementation(() => resolve(getReceivedEvents()));
  });

  ErrorUtils.getGlobalHandler()(new Error("Render failed"), true);

  expect(await eventsAtExit).toMatchObject([{ level: "fatal" }]);
});
