import type { FocusSession } from "@ringlet/domain/focus/focusSessionSchema";
import { selectActiveSession } from "@ringlet/store/focus/focusSelectors";
import { startSession } from "@ringlet/store/focus/focusThunks";
import SlidersHorizontal from "lucide-react-native/icons/sliders-horizontal";
import { useTranslation } from "react-i18next";
import { useAppDispatch, useAppSelector } from "../../hooks/storeHooks";
import { usePressThrottle } from "../../hooks/usePressThrottle";
import type { PageProps } from "../../navigation/routes";
import { SECTION_APPEARANCE } from "../../theme/sectionAppearance";
import { IconButton } from "../common/controls/IconButton";
import { Screen } from "../common/layout/Screen";
import { ScrollContent } from "../common/layout/ScrollContent";
import { StackHeader } from "../common/layout/StackHeader";
import { ListRow } from "../common/lists/ListRow";
import { RowGroup } from "../common/lists/RowGroup";
import { FocusReminderCard } from "../common/reminders/FocusReminderCard";
import { PermissionBanner } from "../common/reminders/PermissionBanner";
import { ActiveTimer } from "./ActiveTimer";
import { FocusTotalsCard } from "./FocusTotalsCard";
import { IdleTimer } from "./IdleTimer";

export function FocusPage({ navigation }: PageProps<"Focus">) {
  const { t } = useTranslation(["focus", "reminders"]);
  const dispatch = useAppDispatch();
  const activeSession = useAppSelector(selectActiveSession);
  // Shared by both timers, because Start and Stop replace each other at the same position.
  const throttlePress = usePressThrottle();

  function handleStart(kind: FocusSession["kind"]) {
    throttlePress(() => dispatch(startSession(kind)));
  }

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
        {activeSession ? (
          <ActiveTimer session={activeSession} throttlePress={throttlePress} />
        ) : (
          <IdleTimer onStart={handleStart} />
        )}
        <FocusTotalsCard />
        <RowGroup>
          <ListRow
            {...SECTION_APPEARANCE.focus}
            title={t("history.title")}
            onPress={() => navigation.navigate("FocusHistory")}
          />
        </RowGroup>
        <PermissionBanner />
        <FocusReminderCard title={t("reminders:focus.title")} hue={SECTION_APPEARANCE.focus.hue} />
      </ScrollContent>
    </Screen>
  );
}
