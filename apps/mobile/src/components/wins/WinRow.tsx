import { useNavigation } from "@react-navigation/native";
import type { Win } from "@ringlet/domain/wins/winSchema";
import { memo } from "react";
import { SECTION_APPEARANCE } from "../../theme/sectionAppearance";
import { DatedRow } from "../common/lists/DatedRow";

export const WinRow = memo(function WinRow({ win }: { win: Win }) {
  const navigation = useNavigation();

  return (
    <DatedRow
      date={win.date}
      hue={SECTION_APPEARANCE.wins.hue}
      title={win.text}
      onPress={() => navigation.navigate("WinEditor", { winId: win.id })}
    />
  );
});
