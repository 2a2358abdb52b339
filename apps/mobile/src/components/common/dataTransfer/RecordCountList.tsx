import { countRecords, type RecordCounts } from "@ringlet/store/dataTransfer/countRecords";
import type { PortableData } from "@ringlet/store/dataTransfer/fileFormat";
import type { UserData } from "@ringlet/store/userData";
import CircleCheck from "lucide-react-native/icons/circle-check";
import Ellipsis from "lucide-react-native/icons/ellipsis";
import { useTranslation } from "react-i18next";
import { useFormatters } from "../../../hooks/useFormatters";
import { SECTION_APPEARANCE } from "../../../theme/sectionAppearance";
import { Banner } from "../display/Banner";
import { ListRow } from "../lists/ListRow";
import { RowGroup } from "../lists/RowGroup";

const ROW_APPEARANCE = {
  ...SECTION_APPEARANCE,
  completions: { icon: CircleCheck, hue: "green" },
  other: { icon: Ellipsis, hue: "teal" },
} as const;

type RecordCountListProps = { fileData: PortableData; currentData?: UserData };

/** Has a row for each kind of record that the file or the phone holds. */
export function RecordCountList({ fileData, currentData }: RecordCountListProps) {
  const { t } = useTranslation("dataTransfer");
  const { formatNumber } = useFormatters();
  const fileCounts = countRecords(fileData);
  const currentCounts = currentData && countRecords(currentData);
  const kinds = (Object.keys(fileCounts) as (keyof RecordCounts)[]).filter(
    (kind) => fileCounts[kind] > 0 || (currentCounts?.[kind] ?? 0) > 0,
  );

  if (kinds.length === 0) return <Banner message={t("import.preview.empty")} />;
  return (
    <RowGroup>
      {kinds.map((kind) => {
        const count = fileCounts[kind];
        const currentCount = currentCounts?.[kind] ?? 0;
        // Fasting is not named until the user has confirmed their age on this phone.
        const shownKind =
          kind === "fasting" && !currentData?.settings.ageConfirmed18 ? "other" : kind;
        return (
          <ListRow
            key={kind}
            {...ROW_APPEARANCE[shownKind]}
            title={t(`counts.${shownKind}`, { count, number: formatNumber(count) })}
            subtitle={
              currentCount > 0
                ? t("import.preview.replaces", { number: formatNumber(currentCount) })
                : undefined
            }
          />
        );
      })}
    </RowGroup>
  );
}
