import { BackupError, type BackupFailureReason } from "@ringlet/domain/backup/backupError";
import { dateTimeSchema } from "@ringlet/domain/records/fieldSchemas";
import type { BackupMetadata } from "@ringlet/platform/backupStore";
import { z } from "zod";

export type DriveResponse = { status: number; headers: Headers; body: Uint8Array };

/** The value of the `fields` parameter that selects what `driveFileSchema` reads. */
export const FILE_FIELDS = "id,createdTime,size,appProperties";

export const driveFileSchema = z
  .object({
    id: z.string(),
    createdTime: dateTimeSchema,
    size: z.coerce.number().int().default(0),
    appProperties: z.object({ encrypted: z.string().optional() }).optional(),
  })
  .transform(
    (file): BackupMetadata => ({
      id: file.id,
      createdAt: file.createdTime,
      sizeBytes: file.size,
      encrypted: file.appProperties?.encrypted === "true",
    }),
  );

const driveErrorSchema = z.object({
  error: z.object({ errors: z.array(z.object({ reason: z.string() })) }),
});

/** Returns undefined when `body` is not JSON, such as a proxy's HTML page or a truncated body. */
function decodeJson(body: Uint8Array): unknown {
  try {
    return JSON.parse(new TextDecoder().decode(body));
  } catch {
    return undefined;
  }
}

export function parseResponseBody<Body>(response: DriveResponse, schema: z.ZodType<Body>): Body {
  const result = schema.safeParse(decodeJson(response.body));
  if (result.success) return result.data;
  const message = `The response with status ${response.status} has an invalid body`;
  throw new BackupError("unavailable", message, { cause: result.error });
}

function getFailureReason(status: number, driveReason?: string): BackupFailureReason | null {
  if (driveReason === "storageQuotaExceeded") return "quotaExceeded";
  if (driveReason === "rateLimitExceeded" || driveReason === "userRateLimitExceeded") {
    return "unavailable";
  }
  if (status === 401) return "unauthorized";
  if (status === 403) return "forbidden";
  if (status === 404) return "notFound";
  if (status === 408) return "timeout";
  if (status === 429 || status >= 500) return "unavailable";
  return null;
}

export function createResponseError({ status, body }: DriveResponse): Error {
  const driveReason = driveErrorSchema.safeParse(decodeJson(body)).data?.error.errors[0]?.reason;
  const reason = getFailureReason(status, driveReason);
  const message = `Drive responded with status ${status} and reason ${driveReason}`;
  return reason ? new BackupError(reason, message) : new Error(message);
}
