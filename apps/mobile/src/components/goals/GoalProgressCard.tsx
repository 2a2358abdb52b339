import type { GoalStatus } from "@ringlet/domain/goals/goalStatus";
import Flag from "lucide-react-native/icons/flag";
import Trophy from "lucide-react-native/icons/trophy";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { useTheme } from "../../theme/ThemeScope";
import { AppText } from "../common/display/AppText";
import { Icon } from "../common/display/Icon";
import { CelebrationBurst } from "../common/progress/CelebrationBurst";
import { CelebrationRipple } from "../common/progress/CelebrationRipple";
import { ProgressRing } from "../common/progress/ProgressRing";

const RING_SIZE = 72;
const BURST_RADIUS = 56;

export function GoalProgressCard({ status }: { status: GoalStatus }) {
  const { t } = useTranslation("goals");
  const { colors, hues, look, ringStrokeWidth } = useTheme();
  const { goal, doneCount, milestoneCount, percent } = status;
  const { solid, tint } = hues[goal.hue];
  const [initialDoneAt] = useState(goal.doneAt);
  const isReached = goal.doneAt !== null;
  const isNewlyReached = isReached && goal.doneAt !== initialDoneAt;

  return (
    <View
      accessible
      className="flex-row flex-wrap items-center gap-x-4 gap-y-2 rounded-card p-4"
      style={{ backgroundColor: tint }}
    >
      <ProgressRing
        progress={percent / 100}
        size={RING_SIZE}
        strokeWidth={ringStrokeWidth + 2}
        color={solid}
        trackColor={colors.surface}
      >
        <Icon icon={isReached ? Trophy : Flag} hue={goal.hue} size={28} />
        {isNewlyReached && look === "playful" && <CelebrationBurst radius={BURST_RADIUS} />}
        {isNewlyReached && look === "calm" && <CelebrationRipple size={RING_SIZE} color={solid} />}
      </ProgressRing>
      <View className="grow basis-48">
        <AppText variant="title">
          {isReached ? t("detail.reachedTitle") : t("percentComplete", { percent })}
        </AppText>
        <AppText variant="caption">
          {isReached
            ? t("detail.reachedMessage")
            : t("detail.milestoneCount", { doneCount, count: milestoneCount })}
        </AppText>
      </View>
    </View>
  );
}
