import { useNavigation } from "@react-navigation/native";
import { selectFastMonths } from "@ringlet/store/fasting/fastSelectors";
import Plus from "lucide-react-native/icons/plus";
import { useTranslation } from "react-i18next";
import { IconButton } from "../common/controls/IconButton";
import { Screen } from "../common/layout/Screen";
import { StackHeader } from "../common/layout/StackHeader";
import { MonthlyList } from "../common/lists/MonthlyList";
import { FastButtons } from "./FastButtons";
import { FastingDisclaimer } from "./FastingDisclaimer";
import { FastRow } from "./FastRow";
import { FastStatusCard } from "./FastStatusCard";
import { FastWeekCard } from "./FastWeekCard";

export function FastLogScreen() {
  const { t } = useTranslation("fasting");
  const navigation = useNavigation();
  const addButton = (
    <IconButton icon={Plus} label={t("add")} onPress={() => navigation.navigate("FastEditor")} />
  );

  return (
    <Screen
      header={<StackHeader title={t("sections.fasting")} action={addButton} />}
      footer={<FastButtons />}
    >
      <MonthlyList
        initialCellCount={4}
        header={
          <>
            <FastStatusCard />
            <FastingDisclaimer variant="short" />
            <FastWeekCard />
          </>
        }
        selectMonths={selectFastMonths}
        renderRow={(fast) => <FastRow fast={fast} />}
      />
    </Screen>
  );
}
