import { useNavigation } from "@react-navigation/native";
import { selectFastHistory } from "@ringlet/store/fasting/fastSelectors";
import Plus from "lucide-react-native/icons/plus";
import { useTranslation } from "react-i18next";
import { useAppSelector } from "../../hooks/storeHooks";
import { useFormatters } from "../../hooks/useFormatters";
import { IconButton } from "../common/controls/IconButton";
import { Screen } from "../common/layout/Screen";
import { SectionHeading } from "../common/layout/SectionHeading";
import { StackHeader } from "../common/layout/StackHeader";
import { GroupedList } from "../common/lists/GroupedList";
import { FastButtons } from "./FastButtons";
import { FastingDisclaimer } from "./FastingDisclaimer";
import { FastRow } from "./FastRow";
import { FastStatusCard } from "./FastStatusCard";
import { FastWeekCard } from "./FastWeekCard";

export function FastLogScreen() {
  const { t } = useTranslation("fasting");
  const navigation = useNavigation();
  const { formatDate } = useFormatters();
  const sections = useAppSelector(selectFastHistory).map(({ month, fasts }) => ({
    key: month,
    heading: <SectionHeading title={formatDate(`${month}-01`, "monthYear")} />,
    data: fasts,
  }));
  const addButton = (
    <IconButton icon={Plus} label={t("add")} onPress={() => navigation.navigate("FastEditor")} />
  );

  return (
    <Screen
      header={<StackHeader title={t("sections.fasting")} action={addButton} />}
      footer={<FastButtons />}
    >
      <GroupedList
        header={
          <>
            <FastStatusCard />
            <FastWeekCard />
            <FastingDisclaimer />
          </>
        }
        sections={sections}
        getRowKey={(fast) => fast.id}
        renderRow={(fast) => <FastRow fast={fast} />}
      />
    </Screen>
  );
}
