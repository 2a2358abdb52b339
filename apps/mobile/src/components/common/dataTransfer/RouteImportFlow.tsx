import { usePreventRemove } from "@react-navigation/native";
import { replaceUserData } from "@ringlet/store/dataTransfer/importThunks";
import type { ImportFile } from "@ringlet/store/dataTransfer/openImportFile";
import { useRef } from "react";
import { useAppDispatch, useAppSelector } from "../../../hooks/storeHooks";
import { useShowSnackbar } from "../overlays/SnackbarProvider";
import { ImportFlow } from "./ImportFlow";
import type { ImportSource } from "./useImportSource";

type RouteImportFlowProps = ImportSource & { onClose(): void };

/** An `ImportFlow` into the store. A route renders it instead of its `Screen` until `onClose`. */
export function RouteImportFlow(props: RouteImportFlowProps) {
  const dispatch = useAppDispatch();
  const showSnackbar = useShowSnackbar();
  const currentData = useAppSelector((state) => state.data);
  const isSaving = useRef(false);

  // The back gesture on iOS closes the flow and keeps the route.
  usePreventRemove(true, () => {
    if (!isSaving.current) props.onClose();
  });

  async function replaceData(file: ImportFile) {
    // A pending Undo refers to the data that is being replaced.
    showSnackbar(null);
    isSaving.current = true;
    try {
      await dispatch(replaceUserData(file));
    } finally {
      isSaving.current = false;
    }
  }

  return <ImportFlow {...props} currentData={currentData} replaceData={replaceData} />;
}
