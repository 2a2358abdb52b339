import { z } from "zod";
import { InvalidFieldError } from "./importError";

/** Parses `value`, which is at `path` in the file. Throws an `InvalidFieldError` for its first issue. */
export function parseField<T>(schema: z.ZodType<T>, value: unknown, path: PropertyKey[]): T {
  const result = schema.safeParse(value, { reportInput: true });
  if (result.success) return result.data;
  const [issue] = result.error.issues;
  const fieldPath = z.core.toDotPath([...path, ...(issue?.path ?? [])]);
  throw new InvalidFieldError(fieldPath, issue?.input === undefined ? "missing" : "invalid", issue);
}
