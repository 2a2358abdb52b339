import { afterEach, beforeEach, expect, test, vi } from "vitest";
import { decodeUtf8, encodeUtf8 } from "./byteEncoding";
import { createProgressReporter, mapWithProgress } from "./progress";

beforeEach(() => void vi.useFakeTimers({ toFake: ["performance"] }));
afterEach(() => void vi.useRealTimers());

test("long work reports its progress every 40 ms", async () => {
  const onProgress = vi.fn();

  await mapWithProgress(
    [20, 20, 20, 20],
    vi.advanceTimersByTime,
    createProgressReporter(onProgress),
  );

  expect(onProgress.mock.calls).toEqual([[0.5], [1]]);
});

test("long work lets a pending timer run", async () => {
  const onTimeout = vi.fn();
  setTimeout(onTimeout, 0);

  await mapWithProgress([40], vi.advanceTimersByTime, createProgressReporter());

  expect(onTimeout).toHaveBeenCalledOnce();
});

test("a character that spans two chunks is decoded whole", async () => {
  const text = `a${"🥞".repeat(50_000)}`;

  expect(await decodeUtf8(encodeUtf8(text), createProgressReporter())).toBe(text);
});
