import type { ReactNode } from "react";
import { App } from "@/App";
import { createNativeServices } from "@/services/native-services";
import { getApiUrl } from "./api-url";

const services = createNativeServices({ apiUrl: getApiUrl() });

export function PhoneApp(): ReactNode {
  return <App services={services} />;
}
