import { createBufferedEmitter } from "@ringlet/mobile/src/adapters/createBufferedEmitter";

export function createFakeIncomingLinks() {
  const urls = createBufferedEmitter();
  return { emitUrl: urls.emitValue, addUrlListener: urls.addListener };
}
