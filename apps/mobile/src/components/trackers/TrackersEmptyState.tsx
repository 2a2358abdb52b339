import { useNavigation } from "@react-navigation/native";
import { trackerTypeSchema } from "@ringlet/domain/trackers/trackerSchema";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { SECTION_APPEARANCE } from "../../theme/sectionAppearance";
import { ChoiceChip } from "../common/controls/ChoiceChip";
import { EmptyState } from "../common/display/EmptyState";
import { IconTile } from "../common/display/IconTile";
import { getTrackerAppearance } from "../common/trackers/getTrackerAppearance";

export function TrackersEmptyState() {
  const { t } = useTranslation("trackers");
  const navigation = useNavigation();

  return (
    <EmptyState
      illustration={<IconTile {...SECTION_APPEARANCE.trackers} size={96} />}
      title={t("list.emptyTitle")}
      message={t("list.emptyMessage")}
    >
      <View className="flex-row flex-wrap justify-center gap-x-2">
        {trackerTypeSchema.options.map((type) => (
          <ChoiceChip
            key={type}
            type="button"
            icon={getTrackerAppearance(type).icon}
            label={t(`types.${type}.name`)}
            onPress={() => navigation.navigate("TrackerEditor", { type })}
          />
        ))}
      </View>
    </EmptyState>
  );
}
