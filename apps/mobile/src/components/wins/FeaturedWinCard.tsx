import { selectFeaturedWin } from "@ringlet/store/wins/winSelectors";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { useAppSelector, useToday } from "../../hooks/storeHooks";
import { useFormatters } from "../../hooks/useFormatters";
import { SECTION_APPEARANCE } from "../../theme/sectionAppearance";
import { useTheme } from "../../theme/ThemeScope";
import { AppText } from "../common/display/AppText";
import { Icon } from "../common/display/Icon";

export function FeaturedWinCard() {
  const { t } = useTranslation("wins");
  const { formatShortDate } = useFormatters();
  const { solid, tint } = useTheme().hues[SECTION_APPEARANCE.wins.hue];
  const today = useToday();
  const win = useAppSelector(selectFeaturedWin);

  if (!win) return null;
  return (
    <View accessible className="gap-1.5 rounded-card p-4" style={{ backgroundColor: tint }}>
      <View className="flex-row items-center gap-2">
        <Icon {...SECTION_APPEARANCE.wins} size={18} />
        <AppText variant="control" className="flex-1" style={{ color: solid }}>
          {t("featured", { date: formatShortDate(win.date, today) })}
        </AppText>
      </View>
      <AppText variant="heading" numberOfLines={5}>
        {win.text}
      </AppText>
    </View>
  );
}
