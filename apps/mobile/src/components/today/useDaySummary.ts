import { useNavigation } from "@react-navigation/native";
import { selectDaySummary } from "@ringlet/store/today/todaySelectors";
import { useEffect, useRef, useState } from "react";
import { shallowEqual } from "react-redux";
import { useAppSelector } from "../../hooks/storeHooks";
import { useServices } from "../../hooks/useServices";
import { useTheme } from "../../theme/ThemeScope";

/** `isCelebrating` turns true when the day becomes complete while the screen is focused. */
export function useDaySummary() {
  const navigation = useNavigation();
  const { haptics } = useServices();
  const { look } = useTheme();
  const summary = useAppSelector((state) => selectDaySummary(state, "all"), shallowEqual);
  const isComplete = summary.doneCount > 0 && summary.dueCount === 0;
  const wasComplete = useRef(isComplete);
  const [isCelebrating, setIsCelebrating] = useState(false);

  useEffect(() => {
    const hasJustCompleted = isComplete && !wasComplete.current && navigation.isFocused();
    wasComplete.current = isComplete;
    setIsCelebrating(hasJustCompleted);
    if (hasJustCompleted && look === "playful") haptics.playEffect("success");
  }, [haptics, isComplete, look, navigation]);

  return { summary, isCelebrating };
}
