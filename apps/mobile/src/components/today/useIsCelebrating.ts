import { useNavigation } from "@react-navigation/native";
import type { DaySummary } from "@ringlet/domain/today/daySummary";
import { useEffect, useRef, useState } from "react";
import { useServices } from "../../hooks/useServices";
import { useTheme } from "../../theme/ThemeScope";

/** Turns true when the day becomes complete while the screen is focused. */
export function useIsCelebrating(summary: DaySummary): boolean {
  const navigation = useNavigation();
  const { haptics } = useServices();
  const { look } = useTheme();
  const isComplete = summary.doneCount > 0 && summary.dueCount === 0;
  const wasComplete = useRef(isComplete);
  const [isCelebrating, setIsCelebrating] = useState(false);

  useEffect(() => {
    const hasJustCompleted = isComplete && !wasComplete.current && navigation.isFocused();
    wasComplete.current = isComplete;
    setIsCelebrating(hasJustCompleted);
    if (hasJustCompleted && look === "playful") haptics.playEffect("success");
  }, [haptics, isComplete, look, navigation]);

  return isCelebrating;
}
