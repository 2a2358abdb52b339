import type { DeletionResult } from "@ringlet/store/reset/deleteAllData";
import { useEffect, useEffectEvent, useState } from "react";

type DeletionRequest = { resolve(result: DeletionResult): void };

export type DataDeletion = { isRunning: boolean; runDeletion(): Promise<DeletionResult> };

/**
 * Calls `deleteAllData` after the render in which `isRunning` becomes true. A screen that saves a
 * draft when that render unmounts it thus saves before the deletion, and not after it.
 */
export function useDataDeletion(deleteAllData: () => Promise<DeletionResult>): DataDeletion {
  const [request, setRequest] = useState<DeletionRequest | null>(null);

  const handleRequest = useEffectEvent(async ({ resolve }: DeletionRequest) => {
    resolve(await deleteAllData());
    setRequest(null);
  });

  useEffect(() => {
    if (request) handleRequest(request);
  }, [request]);

  return {
    isRunning: request !== null,
    runDeletion: () => new Promise((resolve) => setRequest({ resolve })),
  };
}
