import { z } from "zod";
import { ApiError, type ErrorBody, type ErrorCode } from "./api-error";
import { errorCodeValues } from "./schema.gen";

const DEFAULT_TIMEOUT_MS = 15_000;

const errorBodySchema: z.ZodType<ErrorBody> = z.looseObject({
  code: z.enum(errorCodeValues),
  message: z.string(),
});

export interface RequestContext {
  isOnline(): boolean;
  getToken(): string | null;
  /** Called when the server answers 401 to the current session token. */
  onUnauthorized(errorCode: ErrorCode): void;
}

interface RequestOptions {
  signal?: AbortSignal;
  timeoutMs?: number;
  /** Sends no session token, so a 401 does not end the session. */
  isPublic?: boolean;
}

interface CallResult<TData> {
  data?: TData;
  error?: unknown;
  response: Response;
}

type Call<TData> = (init: {
  signal: AbortSignal;
  headers: Record<string, string>;
}) => Promise<CallResult<TData>>;

interface RequestSender {
  requestJson<TData>(call: Call<TData>, options?: RequestOptions): Promise<TData>;
  requestNoContent(call: Call<unknown>, options?: RequestOptions): Promise<void>;
}

/** Adds the session token and a timeout to openapi-fetch calls, and maps failures to `ApiError`. */
export function createRequestSender(context: RequestContext): RequestSender {
  async function sendRequest<TData>(
    call: Call<TData>,
    options: RequestOptions = {},
  ): Promise<CallResult<TData>> {
    if (!context.isOnline()) throw new ApiError({ kind: "offline" });

    const token = options.isPublic ? null : context.getToken();
    const result = await callWithTimeout(call, token, options);
    if (result.response.ok) return result;

    const { data: body } = errorBodySchema.safeParse(result.error);
    if (!body) throw new ApiError({ kind: "unreachable" });

    const { status } = result.response;
    // A late response to an earlier session's request must not end the current session.
    if (status === 401 && token !== null && token === context.getToken()) {
      context.onUnauthorized(body.code);
    }
    throw new ApiError({ kind: "server", status, body });
  }

  return {
    async requestJson(call, options) {
      const { data } = await sendRequest(call, options);
      if (data === undefined) throw new ApiError({ kind: "unreachable" });
      return data;
    },
    async requestNoContent(call, options) {
      const { response } = await sendRequest(call, options);
      if (response.status !== 204) throw new ApiError({ kind: "unreachable" });
    },
  };
}

async function callWithTimeout<TData>(
  call: Call<TData>,
  token: string | null,
  { signal, timeoutMs = DEFAULT_TIMEOUT_MS }: RequestOptions,
): Promise<CallResult<TData>> {
  const controller = new AbortController();
  const abortRequest = (): void => controller.abort();
  const timer = setTimeout(abortRequest, timeoutMs);
  signal?.addEventListener("abort", abortRequest);
  try {
    return await call({
      signal: controller.signal,
      headers: token === null ? {} : { Authorization: `Bearer ${token}` },
    });
  } catch (cause) {
    const hasTimedOut = controller.signal.aborted && !signal?.aborted;
    throw new ApiError({ kind: hasTimedOut ? "timeout" : "unreachable" }, { cause });
  } finally {
    clearTimeout(timer);
    signal?.removeEventListener("abort", abortRequest);
  }
}
