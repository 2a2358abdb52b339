import { isMoneyType } from "@ringlet/domain/trackers/trackerSchema";
import { joinDetails } from "@ringlet/i18n/joinDetails";
import { selectTrackerStatus } from "@ringlet/store/trackers/trackerSelectors";
import Pencil from "lucide-react-native/icons/pencil";
import { useTranslation } from "react-i18next";
import { useAppSelector } from "../../hooks/storeHooks";
import type { PageProps } from "../../navigation/routes";
import { IconButton } from "../common/controls/IconButton";
import { DetailHeading } from "../common/display/DetailHeading";
import { DeletedRecordScreen } from "../common/layout/DeletedRecordScreen";
import { Screen } from "../common/layout/Screen";
import { StackHeader } from "../common/layout/StackHeader";
import { getTrackerAppearance } from "../common/trackers/getTrackerAppearance";
import { StepButtons } from "./StepButtons";
import { StepHistory } from "./StepHistory";
import { TrackerProgressCard } from "./TrackerProgressCard";

export function TrackerDetailPage({ navigation, route }: PageProps<"TrackerDetail">) {
  const { t } = useTranslation("trackers");
  const { trackerId } = route.params;
  const status = useAppSelector((state) => selectTrackerStatus(state, trackerId));

  if (!status) return <DeletedRecordScreen />;
  const { name, type } = status.tracker;
  const editButton = (
    <IconButton
      icon={Pencil}
      label={t("actions.edit")}
      onPress={() => navigation.navigate("TrackerEditor", { trackerId })}
    />
  );

  return (
    <Screen header={<StackHeader action={editButton} />} footer={<StepButtons status={status} />}>
      <StepHistory status={status}>
        <DetailHeading
          {...getTrackerAppearance(type)}
          title={name}
          subtitle={joinDetails(t(`types.${type}.name`), isMoneyType(type) && t("manualRecord"))}
        />
        <TrackerProgressCard status={status} />
      </StepHistory>
    </Screen>
  );
}
