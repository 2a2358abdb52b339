import { type Context, use } from "react";

export function useRequiredContext<T>(context: Context<T | null>, providerName: string): T {
  const value = use(context);
  if (value === null) throw new Error(`This component must be rendered inside ${providerName}`);
  return value;
}
