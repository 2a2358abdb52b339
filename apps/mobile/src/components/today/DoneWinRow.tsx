import { useNavigation } from "@react-navigation/native";
import { selectWin } from "@ringlet/store/wins/winSelectors";
import { useTranslation } from "react-i18next";
import { useAppSelector } from "../../hooks/storeHooks";
import { SECTION_APPEARANCE } from "../../theme/sectionAppearance";
import { ListRow } from "../common/lists/ListRow";

export function DoneWinRow({ winId }: { winId: string }) {
  const { t } = useTranslation("today");
  const navigation = useNavigation();
  const win = useAppSelector((state) => selectWin(state, winId));

  if (!win) return null;
  return (
    <ListRow
      {...SECTION_APPEARANCE.wins}
      title={win.text}
      subtitle={t("win")}
      onPress={() => navigation.navigate("WinEditor", { winId })}
    />
  );
}
