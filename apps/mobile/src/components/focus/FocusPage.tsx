import { selectActiveSession } from "@ringlet/store/focus/focusSelectors";
import SlidersHorizontal from "lucide-react-native/icons/sliders-horizontal";
import { useTranslation } from "react-i18next";
import { useAppSelector } from "../../hooks/storeHooks";
import type { PageProps } from "../../navigation/routes";
import { SECTION_APPEARANCE } from "../../theme/sectionAppearance";
import { IconButton } from "../common/controls/IconButton";
import { Screen } from "../common/layout/Screen";
import { ScrollContent } from "../common/layout/ScrollContent";
import { StackHeader } from "../common/layout/StackHeader";
import { ListRow } from "../common/lists/ListRow";
import { RowGroup } from "../common/lists/RowGroup";
import { FocusReminderSwitch } from "../common/reminders/FocusReminderSwitch";
import { ActiveTimer } from "./ActiveTimer";
import { FocusTotalsCard } from "./FocusTotalsCard";
import { IdleTimer } from "./IdleTimer";

export function FocusPage({ navigation }: PageProps<"Focus">) {
  const { t } = useTranslation("focus");
  const activeSession = useAppSelector(selectActiveSession);
  const settingsButton = (
    <IconButton
      icon={SlidersHorizontal}
      label={t("settings.title")}
      onPress={() => navigation.navigate("FocusSettings")}
    />
  );

  return (
    <Screen header={<StackHeader title={t("sections.focus")} action={settingsButton} />}>
      <ScrollContent>
        {activeSession ? <ActiveTimer session={activeSession} /> : <IdleTimer />}
        <FocusTotalsCard />
        <RowGroup>
          <ListRow
            {...SECTION_APPEARANCE.focus}
            title={t("history.title")}
            onPress={() => navigation.navigate("FocusHistory")}
          />
        </RowGroup>
        <FocusReminderSwitch />
      </ScrollContent>
    </Screen>
  );
}
