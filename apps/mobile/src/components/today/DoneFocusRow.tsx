import { useNavigation } from "@react-navigation/native";
import { describeDuration } from "@ringlet/i18n/describeDuration";
import { selectTodayFocusMinutes } from "@ringlet/store/focus/focusSelectors";
import { useTranslation } from "react-i18next";
import { useAppSelector } from "../../hooks/storeHooks";
import { SECTION_APPEARANCE } from "../../theme/sectionAppearance";
import { ListRow } from "../common/lists/ListRow";

export function DoneFocusRow() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const minutes = useAppSelector(selectTodayFocusMinutes);

  return (
    <ListRow
      {...SECTION_APPEARANCE.focus}
      title={describeDuration(minutes)}
      subtitle={t("sections.focus")}
      onPress={() => navigation.navigate("Focus")}
    />
  );
}
