import { z } from "zod";
import { createFileRecordSchemas, type FileRecords } from "./fileRecordSchemas";
import { listOmittedPaths } from "./omittedFields";
import { parseField } from "./parseField";
import { listChunkRanges, type ReportProgress } from "./progress";

const CHUNK_RECORD_COUNT = 200;

const arraySchema = z.custom<unknown[]>(Array.isArray).default([]);

/** Validates each record in an export file's `data` on its own. A missing array is empty. */
export async function parseFileRecords(
  data: Record<string, unknown>,
  exportedAt: string,
  reportProgress: ReportProgress,
): Promise<{ records: FileRecords; omittedPaths: string[] }> {
  const schemas = Object.entries<z.ZodType<object>>(createFileRecordSchemas(exportedAt));
  const collections = schemas.map(([name, schema]) => {
    return { name, schema, inputs: parseField(arraySchema, data[name], ["data", name]) };
  });
  const totalCount = collections.reduce((count, { inputs }) => count + inputs.length, 0);

  const records: Record<string, object[]> = {};
  const omittedPaths = new Set<string>();
  let parsedCount = 0;
  for (const { name, schema, inputs } of collections) {
    records[name] = [];
    for (const { start, end } of listChunkRanges(inputs.length, CHUNK_RECORD_COUNT)) {
      for (let index = start; index < end; index++) {
        const record = parseField(schema, inputs[index], ["data", name, index]);
        records[name].push(record);
        for (const path of listOmittedPaths(`${name}.`, inputs[index], record)) {
          omittedPaths.add(path);
        }
      }
      parsedCount += end - start;
      await reportProgress(parsedCount / totalCount);
    }
  }
  return { records: records as FileRecords, omittedPaths: [...omittedPaths] };
}
