import { useTranslation } from "react-i18next";
import { LookPicker } from "../common/controls/LookPicker";
import { SectionHeading } from "../common/layout/SectionHeading";
import { RowGroup } from "../common/lists/RowGroup";
import { SampleItemRow } from "./SampleItemRow";
import { StepContent } from "./StepContent";
import { useSampleItems } from "./useSampleItems";

export function LookStep() {
  const { t } = useTranslation("onboarding");
  const items = useSampleItems();

  return (
    <StepContent title={t("lookStep.title")} message={t("lookStep.message")}>
      <LookPicker />
      <SectionHeading title={t("lookStep.preview")} />
      <RowGroup>
        {items.map((item) => (
          <SampleItemRow key={item.id} item={item} />
        ))}
      </RowGroup>
    </StepContent>
  );
}
