import { invariant } from "es-toolkit";
import { createContext, use } from "react";

import type { AppServices } from "../types/services";

export const ServicesContext = createContext<AppServices | null>(null);

export function useServices(): AppServices {
  const services = use(ServicesContext);
  invariant(services, "useServices was called outside ServicesContext");
  return services;
}
