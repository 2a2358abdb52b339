import { selectSettings } from "../settings/settingsSelectors";
import type { RootState } from "../storeTypes";

export const selectIsOnboarded = (state: RootState) => selectSettings(state).onboarded;
