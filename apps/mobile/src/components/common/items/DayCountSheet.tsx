import type { Hue } from "@ringlet/domain/appearance/appearanceSchema";
import type { LocalDate } from "@ringlet/domain/dates/localDate";
import { type CompletableItem, getRequiredCount } from "@ringlet/domain/items/itemSchema";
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
  item: CompletableItem;
  hue: Hue;
  date: LocalDate;
  count: number;
  onMarkMissed?(): void;
  onClose(): void;
};

/** Edits one day's count of a habit that is done several times a day. Each change is saved at once. */
export function DayCountSheet({
  item,
  hue,
  date,
  count,
  onMarkMissed,
  onClose,
}: DayCountSheetProps) {
  const { t } = useTranslation("items");
  const { formatDate } = useFormatters();
  const { hues, ringStrokeWidth } = useTheme();
  const dispatch = useAppDispatch();
  const total = getRequiredCount(item);
  useAnnouncement(t("fraction", { value: count, total }), { shouldInterrupt: true });
  const setCount = (nextCount: number) => dispatch(setCompletionCount(item.id, date, nextCount));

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
      <Button
        variant="secondary"
        label={t("history.fill", { total })}
        isDisabled={count >= total}
        onPress={() => setCount(total)}
      />
      {onMarkMissed && (
        <Button variant="secondary" label={t("history.markMissed")} onPress={onMarkMissed} />
      )}
      <Button label={t("actions.done")} onPress={onClose} />
    </BottomSheet>
  );
}
