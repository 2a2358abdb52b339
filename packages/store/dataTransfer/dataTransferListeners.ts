import { storeOpened } from "../lifecycleActions";
import type { StartListening } from "../storeTypes";

export function addDataTransferListeners(startListening: StartListening): void {
  // Deletes the copy that Android keeps for a share target, and any left by an interrupted transfer.
  startListening({
    actionCreator: storeOpened,
    effect: (_action, { extra }) => extra.fileTransfer.deleteTemporaryFiles(),
  });
}
