import type { DateTimePickerProps } from "@ringlet/platform/dateTimePicker";
import type { Services } from "@ringlet/platform/services";
import { type ComponentType, createContext } from "react";
import { useRequiredContext } from "./useRequiredContext";

export type AppServices = Services & { DateTimePicker: ComponentType<DateTimePickerProps> };

export const ServicesContext = createContext<AppServices | null>(null);

export function useServices(): AppServices {
  return useRequiredContext(ServicesContext, "ServicesContext");
}
