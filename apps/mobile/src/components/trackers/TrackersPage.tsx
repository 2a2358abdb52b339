import { isMoneyType, trackerTypeSchema } from "@ringlet/domain/trackers/trackerSchema";
import { selectTrackerStatuses } from "@ringlet/store/trackers/trackerSelectors";
import Plus from "lucide-react-native/icons/plus";
import { useTranslation } from "react-i18next";
import { useAppSelector } from "../../hooks/storeHooks";
import type { PageProps } from "../../navigation/routes";
import { Button } from "../common/controls/Button";
import { CaptionedHeading } from "../common/layout/CaptionedHeading";
import { Screen } from "../common/layout/Screen";
import { SectionHeading } from "../common/layout/SectionHeading";
import { StackHeader } from "../common/layout/StackHeader";
import { GroupedList } from "../common/lists/GroupedList";
import { TrackerRow } from "./TrackerRow";
import { TrackersEmptyState } from "./TrackersEmptyState";

export function TrackersPage({ navigation }: PageProps<"Trackers">) {
  const { t } = useTranslation("trackers");
  const statuses = useAppSelector(selectTrackerStatuses);
  const reachedStatuses = statuses.filter(({ isReached }) => isReached);
  const typeSections = trackerTypeSchema.options.map((type) => ({
    key: type,
    heading: (
      <CaptionedHeading
        title={t(`types.${type}.group`)}
        caption={isMoneyType(type) ? t("manualRecord") : null}
      />
    ),
    data: statuses.filter(({ tracker, isReached }) => tracker.type === type && !isReached),
  }));
  const reachedSection = {
    key: "reached",
    heading: <SectionHeading title={t("list.reached", { count: reachedStatuses.length })} />,
    data: reachedStatuses,
  };
  const openEditor = () => navigation.navigate("TrackerEditor");

  return (
    <Screen
      header={<StackHeader title={t("sections.trackers")} />}
      footer={<Button icon={Plus} label={t("list.add")} onPress={openEditor} />}
    >
      <GroupedList
        header={statuses.length === 0 && <TrackersEmptyState />}
        sections={[...typeSections, reachedSection].filter(({ data }) => data.length > 0)}
        getRowKey={({ tracker }) => tracker.id}
        renderRow={(status) => <TrackerRow status={status} />}
      />
    </Screen>
  );
}
