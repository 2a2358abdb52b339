import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { SECTION_APPEARANCE } from "../../theme/sectionAppearance";
import { ListRow } from "../common/lists/ListRow";
import { useTodayMood } from "./useTodayMood";

export function DoneCheckInRow() {
  const { t } = useTranslation("checkIns");
  const navigation = useNavigation();
  const mood = useTodayMood();

  if (mood === undefined) return null;
  return (
    <ListRow
      {...SECTION_APPEARANCE.checkIns}
      title={t(`moods.${mood}`)}
      subtitle={t("sections.checkIns")}
      onPress={() => navigation.navigate("CheckIn")}
    />
  );
}
