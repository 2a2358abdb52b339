import { SUPPORT_REGIONS, type SupportRegion } from "@ringlet/domain/support/supportContacts";
import { describeSupportRegion } from "@ringlet/i18n/describeSupportContact";
import MapPin from "lucide-react-native/icons/map-pin";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { ChoiceRow } from "../common/lists/ChoiceRow";
import { ListRow } from "../common/lists/ListRow";
import { RowGroup } from "../common/lists/RowGroup";
import { BottomSheet } from "../common/overlays/BottomSheet";

type RegionPickerProps = {
  /** Null stands for every region without bundled contacts. */
  value: SupportRegion | null;
  onChange(region: SupportRegion | null): void;
};

function listRegionOptions() {
  const sortedRegions = [...SUPPORT_REGIONS].sort((first, second) =>
    describeSupportRegion(first).localeCompare(describeSupportRegion(second)),
  );
  return [...sortedRegions, null];
}

export function RegionPicker({ value, onChange }: RegionPickerProps) {
  const { t } = useTranslation("support");
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  function handleSelectRegion(region: SupportRegion | null) {
    onChange(region);
    setIsSheetOpen(false);
  }

  return (
    <>
      <RowGroup>
        <ListRow
          icon={MapPin}
          title={t("region.label")}
          subtitle={describeSupportRegion(value)}
          onPress={() => setIsSheetOpen(true)}
        />
      </RowGroup>
      {isSheetOpen && (
        <BottomSheet title={t("region.choose")} onClose={() => setIsSheetOpen(false)}>
          <View role="radiogroup" aria-label={t("region.label")}>
            <RowGroup>
              {listRegionOptions().map((region) => (
                <ChoiceRow
                  key={region ?? "other"}
                  type="radio"
                  title={describeSupportRegion(region)}
                  isSelected={region === value}
                  onPress={() => handleSelectRegion(region)}
                />
              ))}
            </RowGroup>
          </View>
        </BottomSheet>
      )}
    </>
  );
}
