import { advanceIndexBuild } from "@ringlet/ideas/search/searchIdeas";
import { useEffect } from "react";

const BATCH_INTERVAL_MS = 25;

/** Builds the search index ahead of the first keystroke, in batches between which input is handled. */
export function useSearchIndexBuild(): void {
  useEffect(() => {
    const intervalId = setInterval(() => {
      if (advanceIndexBuild()) clearInterval(intervalId);
    }, BATCH_INTERVAL_MS);
    return () => clearInterval(intervalId);
  }, []);
}
