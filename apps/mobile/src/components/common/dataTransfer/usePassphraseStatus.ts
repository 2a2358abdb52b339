import { useFocusEffect } from "@react-navigation/native";
import {
  loadPassphraseStatus,
  type PassphraseStatus,
} from "@ringlet/store/dataTransfer/passphraseThunks";
import { useCallback, useState } from "react";
import { useAppDispatch, useAppSelector } from "../../../hooks/storeHooks";

/** Reads the secret whenever the screen gains focus, and until then returns the expected status. */
export function usePassphraseStatus(): PassphraseStatus {
  const dispatch = useAppDispatch();
  const hasPassphrase = useAppSelector((state) => state.data.deviceState.hasPassphrase);
  const [status, setStatus] = useState<PassphraseStatus>(hasPassphrase ? "on" : "off");

  useFocusEffect(
    useCallback(() => {
      dispatch(loadPassphraseStatus()).then(setStatus);
    }, [dispatch]),
  );

  return status;
}
