import { selectIsAgeConfirmed } from "@ringlet/store/fasting/fastSelectors";
import { useAppSelector } from "../../hooks/storeHooks";
import { AgeGateScreen } from "./AgeGateScreen";
import { FastLogScreen } from "./FastLogScreen";

export function FastingPage() {
  return useAppSelector(selectIsAgeConfirmed) ? <FastLogScreen /> : <AgeGateScreen />;
}
