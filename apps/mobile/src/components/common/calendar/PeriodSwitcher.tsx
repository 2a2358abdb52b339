import ChevronLeft from "lucide-react-native/icons/chevron-left";
import ChevronRight from "lucide-react-native/icons/chevron-right";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { IconButton } from "../controls/IconButton";
import { AppText } from "../display/AppText";
import type { PeriodCursor } from "./usePeriodCursor";

type PeriodSwitcherProps = {
  cursor: PeriodCursor;
  /** False leaves only the arrows, for a screen whose title is the period. */
  hasLabel?: boolean;
};

export function PeriodSwitcher({ cursor, hasLabel = true }: PeriodSwitcherProps) {
  const { t } = useTranslation();

  return (
    <View className="flex-row items-center">
      <IconButton
        variant="plain"
        icon={ChevronLeft}
        label={t(`calendar.previous.${cursor.unit}`)}
        onPress={() => cursor.moveBy(-1)}
      />
      {hasLabel && (
        <AppText role="heading" variant="label" className="flex-1 text-center">
          {cursor.label}
        </AppText>
      )}
      <IconButton
        variant="plain"
        icon={ChevronRight}
        label={t(`calendar.next.${cursor.unit}`)}
        isDisabled={cursor.isCurrent}
        onPress={() => cursor.moveBy(1)}
      />
    </View>
  );
}
