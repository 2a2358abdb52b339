import { buildHabit } from "@ringlet/test/builders";
import { decodeJson, openFileBytes, readFixture } from "@ringlet/test/exportFiles";
import { openTestStore } from "@ringlet/test/openTestStore";
import fc from "fast-check";
import { expect, test } from "vitest";
import { openDatabase } from "../persistence/database";
import { createExportBytes } from "./exportThunks";
import { InvalidFieldError, InvalidFileError } from "./importError";
import { replaceUserData } from "./importThunks";

const FIXTURES = ["version1Export.json", "minimalExport.json"].map(readFixture);

/** Returns every value in the JSON `bytes`, in the order in which `JSON.stringify` visits them. */
function listNodes(bytes: Uint8Array): unknown[] {
  const nodes: unknown[] = [];
  JSON.stringify(decodeJson(bytes), (_key, value) => {
    nodes.push(value);
    return value;
  });
  return nodes;
}

function replaceNode(bytes: Uint8Array, nodeIndex: number, replacement: unknown): Uint8Array {
  let visitCount = 0;
  const json = JSON.stringify(decodeJson(bytes), (_key, value) =>
    visitCount++ === nodeIndex ? replacement : value,
  );
  return Buffer.from(json ?? "");
}

function createMutationArbitrary(bytes: Buffer): fc.Arbitrary<Uint8Array> {
  const nodes = listNodes(bytes);
  // A value from elsewhere in the file creates repeated ids, wrong references and reversed times.
  const replacement = fc.oneof(fc.constantFrom(...nodes), fc.jsonValue(), fc.constant(undefined));
  const nodeMutation = fc
    .tuple(fc.nat(nodes.length - 1), replacement)
    .map(([nodeIndex, value]) => replaceNode(bytes, nodeIndex, value));
  const byteMutation = fc
    .tuple(fc.nat(bytes.length), fc.nat(3), fc.uint8Array({ maxLength: 2 }))
    .map(([offset, deletedCount, insertedBytes]) =>
      Buffer.concat([
        bytes.subarray(0, offset),
        insertedBytes,
        bytes.subarray(offset + deletedCount),
      ]),
    );
  return fc.noBias(fc.oneof({ weight: 3, arbitrary: nodeMutation }, byteMutation));
}

test("a mutated file either imports validly or is rejected with the data unchanged", async () => {
  const { store, services } = await openTestStore({ data: { items: [buildHabit()] } });
  // Without listeners, only an import can change the state.
  store.close();
  const outcomes = new Set<string>();

  const property = fc.asyncProperty(
    fc.oneof(...FIXTURES.map(createMutationArbitrary)),
    async (bytes) => {
      const previousState = store.getState().data;
      const previousValues = new Map(services.storage.values);
      try {
        await store.dispatch(replaceUserData(await openFileBytes(bytes)));
      } catch (error) {
        expect(error).toBeOneOf([expect.any(InvalidFileError), expect.any(InvalidFieldError)]);
        expect(store.getState().data).toBe(previousState);
        expect(services.storage.values).toEqual(previousValues);
        outcomes.add("rejected");
        return;
      }
      // Valid data loads at the next launch, and its own export passes the import's validation.
      const { loadedData } = await openDatabase(services.storage);
      const reopenedFile = await openFileBytes((await store.dispatch(createExportBytes())).bytes);
      expect(loadedData).toMatchObject(reopenedFile.data);
      outcomes.add("imported");
    },
  );

  await fc.assert(property, { numRuns: 300 });
  expect(outcomes).toEqual(new Set(["imported", "rejected"]));
});
