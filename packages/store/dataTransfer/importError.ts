import type { z } from "zod";

type FileIssue =
  | "cannotDecrypt"
  | "damagedStorageCopy"
  | "empty"
  | "malformedJson"
  | "newerVersion"
  | "notText"
  | "tooLarge"
  | "unknownFormat";

type FieldIssue =
  | "duplicate"
  | "endNotAfterStart"
  | "invalid"
  | "missing"
  | "negativeTotal"
  | "overlapping"
  | "tooLong"
  | "totalTooLarge"
  | "unknownReference";

/** The file as a whole cannot be imported. */
export class InvalidFileError extends Error {
  constructor(readonly issue: FileIssue) {
    super(`The file was rejected with issue "${issue}"`);
  }
}

/** The value at `fieldPath`, such as `data.habits[0].name`, cannot be imported. */
export class InvalidFieldError extends Error {
  constructor(
    readonly fieldPath: string,
    readonly issue: FieldIssue,
    readonly schemaIssue?: z.core.$ZodIssue,
  ) {
    super(`Field ${fieldPath} was rejected with issue "${issue}"`);
  }
}
