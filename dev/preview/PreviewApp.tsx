import type { ReactNode } from "react";
import { App } from "@/App";
import { applyPhoneStyles } from "./phone-styles";
import { createPreviewServices } from "./preview-services";

applyPhoneStyles();
const services = createPreviewServices();

export function PreviewApp(): ReactNode {
  return <App services={services} />;
}
