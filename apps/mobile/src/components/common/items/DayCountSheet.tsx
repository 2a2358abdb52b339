import type { Hue } from "@ringlet/domain/appearance/appearanceSchema";
import type { LocalDate } from "@ringlet/domain/dates/localDate";
import { setCompletionCount } from "@ringlet/store/completions/completionThunks";
import Minus from "lucide-react-native/icons/minus";
import Plus from "lucide-react-native/icons/plus";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { useAppDispatch } from "../../../hooks/storeHooks";
import { useFormatters } from "../../../hooks/useFormatters";
import { useTheme } from "../../../theme/ThemeScope";
import { Button } from "../controls/Button";
import { IconButton } from "../controls/IconButton";
import { AppText } from "../display/AppText";
import { useAnnouncement } from "../display/useAnnouncement";
import { BottomSheet } from "../overlays/BottomSheet";
import { ProgressRing } from "../progress/ProgressRing";

type DayCountSheetProps = {
  itemId: string;
  hue: Hue;
  date: LocalDate;
  count: number;
  total: number;
  /** Records `total` and closes the sheet. */
  onComplete(): void;
  onMarkMissed?(): void;
  onClose(): void;
};

/** Edits one day's count of a habit that is done several times a day. Each change is saved at once. */
export function DayCountSheet({
  itemId,
  hue,
  date,
  count,
  total,
  onComplete,
  onMarkMissed,
  onClose,
}: DayCountSheetProps) {
  const { t } = useTranslation("items");
  const { formatDate } = useFormatters();
  const { hues, ringStrokeWidth } = useTheme();
  const dispatch = useAppDispatch();
  useAnnouncement(t("fraction", { value: count, total }), { shouldInterrupt: true });
  const setCount = (nextCount: number) => dispatch(setCompletionCount(itemId, date, nextCount));

  return (
    <BottomSheet title={formatDate(date, "weekdayDayMonth")} onClose={onClose}>
      <View className="flex-row items-center justify-center gap-6 py-3">
        <IconButton
          variant="muted"
          icon={Minus}
          label={t("history.decrease")}
          isDisabled={count === 0}
          onPress={() => setCount(count - 1)}
        />
        <ProgressRing
          progress={Math.min(count / total, 1)}
          size={128}
          strokeWidth={2 * ringStrokeWidth}
          color={hues[hue].solid}
          trackColor={hues[hue].tint}
        >
          <AppText variant="title">{`${count}/${total}`}</AppText>
        </ProgressRing>
        <IconButton
          variant="muted"
          icon={Plus}
          label={t("history.increase")}
          isDisabled={count >= total}
          onPress={() => setCount(count + 1)}
        />
      </View>
      {onMarkMissed && (
        <Button variant="secondary" label={t("history.markMissed")} onPress={onMarkMissed} />
      )}
      {/* One row, so that the stepper does not move when the second button appears. */}
      <View className="flex-row flex-wrap gap-3">
        {count > 0 && count < total && (
          <View className="max-w-full grow">
            <Button variant="secondary" label={t("history.markAllDone")} onPress={onComplete} />
          </View>
        )}
        <View className="max-w-full grow">
          <Button
            label={count === 0 ? t("history.doneInFull", { total }) : t("actions.done")}
            onPress={count === 0 ? onComplete : onClose}
          />
        </View>
      </View>
    </BottomSheet>
  );
}
