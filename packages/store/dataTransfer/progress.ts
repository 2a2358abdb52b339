/** `progress` is from 0 to 1. */
export type ProgressListener = (progress: number) => void;

/** Await it between steps of long work, so that the screen can render. */
export type ReportProgress = (progress: number) => Promise<void>;

// A timer can take a whole frame to fire on a phone, so yielding after every step would be slow.
const YIELD_INTERVAL_MS = 40;

/** Returns a reporter that calls `onProgress` and yields, at most once per `YIELD_INTERVAL_MS`. */
export function createProgressReporter(onProgress?: ProgressListener): ReportProgress {
  let lastYieldTime = performance.now();

  return async function reportProgress(progress) {
    if (performance.now() - lastYieldTime < YIELD_INTERVAL_MS) return;
    onProgress?.(progress);
    // React Native runs `setImmediate` as a microtask, which would not let a frame render.
    await new Promise((resolve) => setTimeout(resolve, 0));
    lastYieldTime = performance.now();
  };
}

/** Returns the reporter of a stage that covers `start` to `end` of the whole. */
export function scaleProgress(
  reportProgress: ReportProgress,
  start: number,
  end: number,
): ReportProgress {
  return (progress) => reportProgress(start + progress * (end - start));
}

export async function mapWithProgress<Input, Output>(
  inputs: readonly Input[],
  mapInput: (input: Input) => Output,
  reportProgress: ReportProgress,
): Promise<Output[]> {
  const outputs: Output[] = [];
  for (const input of inputs) {
    outputs.push(mapInput(input));
    await reportProgress(outputs.length / inputs.length);
  }
  return outputs;
}

/** Splits the indexes below `length` into consecutive ranges. Each `end` is exclusive. */
export function listChunkRanges(length: number, chunkLength: number) {
  return Array.from({ length: Math.ceil(length / chunkLength) }, (_, chunkIndex) => ({
    start: chunkIndex * chunkLength,
    end: Math.min((chunkIndex + 1) * chunkLength, length),
  }));
}
