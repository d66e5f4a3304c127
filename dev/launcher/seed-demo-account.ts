import { DEMO_EMAIL, FIXED_CODE } from "@dev/demo/demo-login";
import { buildDemoRecords } from "@dev/demo/demo-records";
import { createRawApiClient, requireSuccess, uploadRecords } from "@dev/support/api-client";
import { getLocalDate } from "@/logic/dates";

export async function seedDemoAccount(apiUrl: string): Promise<void> {
  const anonymousApi = createRawApiClient({ baseUrl: apiUrl });
  await requireSuccess(anonymousApi.POST("/auth/code", { body: { email: DEMO_EMAIL } }));
  const { token } = await requireSuccess(
    anonymousApi.POST("/auth/verify", { body: { email: DEMO_EMAIL, code: FIXED_CODE } }),
  );

  const api = createRawApiClient({ baseUrl: apiUrl }, token);
  const { timeZone } = Intl.DateTimeFormat().resolvedOptions();
  const records = buildDemoRecords(getLocalDate(Date.now(), timeZone));
  await uploadRecords(api, { ...records, settings: { ...records.settings, timezone: timeZone } });
  await requireSuccess(api.DELETE("/auth/session"));
}
