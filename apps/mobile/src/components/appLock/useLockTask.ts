import { useRef, useState } from "react";

/** Tracks one asynchronous lock operation. `runTask` ignores a call while another is running. */
export function useLockTask() {
  const isRunning = useRef(false);
  const [status, setStatus] = useState<"idle" | "busy" | "failed">("idle");

  async function runTask(task: () => Promise<void>) {
    if (isRunning.current) return;
    isRunning.current = true;
    setStatus("busy");
    try {
      await task();
      setStatus("idle");
    } catch {
      setStatus("failed");
    }
    isRunning.current = false;
  }

  return { isBusy: status === "busy", hasFailed: status === "failed", runTask };
}
