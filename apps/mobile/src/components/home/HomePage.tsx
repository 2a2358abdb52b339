import { useNavigation } from "@react-navigation/native";
import { selectHasRecords } from "@ringlet/store/userDataSelectors";
import Settings from "lucide-react-native/icons/settings";
import { useTranslation } from "react-i18next";
import { useAppSelector } from "../../hooks/storeHooks";
import { IconButton } from "../common/controls/IconButton";
import { EmptyState } from "../common/display/EmptyState";
import { RingMark } from "../common/display/RingMark";
import { AddItemButton } from "../common/items/AddItemButton";
import { Grid } from "../common/layout/Grid";
import { Screen } from "../common/layout/Screen";
import { ScrollContent } from "../common/layout/ScrollContent";
import { TabHeader } from "../common/layout/TabHeader";
import { CheckInCard } from "./CheckInCard";
import { FastingCard } from "./FastingCard";
import { FocusCard } from "./FocusCard";
import { GoalsCard } from "./GoalsCard";
import { HabitsCard } from "./HabitsCard";
import { RecurringItemsCard } from "./RecurringItemsCard";
import { RoomsCard } from "./RoomsCard";
import { TrackersCard } from "./TrackersCard";
import { WinsCard } from "./WinsCard";
import { YearCard } from "./YearCard";

export function HomePage() {
  const { t } = useTranslation("home");
  const navigation = useNavigation();
  const hasRecords = useAppSelector(selectHasRecords);
  const settingsButton = (
    <IconButton
      icon={Settings}
      label={t("settings")}
      onPress={() => navigation.navigate("Settings")}
    />
  );

  return (
    <Screen
      header={<TabHeader caption={t("caption")} title={t("title")} action={settingsButton} />}
    >
      <ScrollContent>
        {!hasRecords && (
          <EmptyState
            illustration={<RingMark size={80} />}
            title={t("empty.title")}
            message={t("empty.message")}
          >
            <AddItemButton />
          </EmptyState>
        )}
        <Grid>
          <HabitsCard />
          <GoalsCard />
          <RoomsCard />
          <FocusCard />
          <WinsCard />
          <TrackersCard />
          <RecurringItemsCard />
          <CheckInCard />
          <FastingCard />
          <YearCard />
        </Grid>
      </ScrollContent>
    </Screen>
  );
}
