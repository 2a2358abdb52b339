import { useNavigation } from "@react-navigation/native";
import { getStepDelta } from "@ringlet/domain/trackers/stepOperation";
import { isBinaryTracker } from "@ringlet/domain/trackers/trackerSchema";
import type { TrackerStatus } from "@ringlet/domain/trackers/trackerStatus";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { useIsLargeText } from "../../hooks/useIsLargeText";
import { usePressThrottle } from "../../hooks/usePressThrottle";
import { Button } from "../common/controls/Button";
import { useStepActions } from "./useStepActions";

export function StepButtons({ status }: { status: TrackerStatus }) {
  const { t } = useTranslation("trackers");
  const navigation = useNavigation();
  const throttlePress = usePressThrottle();
  const isLargeText = useIsLargeText();
  const { tracker, total, isReached } = status;
  const { addStep } = useStepActions(tracker);

  if (isBinaryTracker(tracker)) {
    const toggleReached = () => addStep(getStepDelta("setTotal", isReached ? 0 : 1, total));
    return (
      <Button
        variant={isReached ? "secondary" : "primary"}
        label={t(isReached ? "binary.reopen" : "binary.complete")}
        onPress={() => throttlePress(toggleReached)}
      />
    );
  }

  return (
    <View className="flex-row flex-wrap gap-2">
      <View className="grow">
        <Button variant="secondary" label={t("detail.decrement")} onPress={() => addStep(-1)} />
      </View>
      <View className="grow">
        <Button variant="secondary" label={t("detail.increment")} onPress={() => addStep(1)} />
      </View>
      <View className={isLargeText ? "w-full" : "w-1/2"}>
        <Button
          label={t(`types.${tracker.type}.addStep`)}
          onPress={() => navigation.navigate("TrackerStepEditor", { trackerId: tracker.id })}
        />
      </View>
    </View>
  );
}
