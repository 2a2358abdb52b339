import { STARTER_PACKS, type StarterOption } from "@ringlet/ideas/starterPacks";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { AppText } from "../common/display/AppText";
import { SectionHeading } from "../common/layout/SectionHeading";
import { ChoiceRow } from "../common/lists/ChoiceRow";
import { RowGroup } from "../common/lists/RowGroup";
import { EasyStartCard } from "./EasyStartCard";
import { StepContent } from "./StepContent";
import { useOptionContent } from "./useOptionContent";

type StarterStepProps = {
  selectedOptions: StarterOption[];
  onToggleOption(option: StarterOption): void;
  onEasyStart(): void;
};

export function StarterStep({ selectedOptions, onToggleOption, onEasyStart }: StarterStepProps) {
  const { t } = useTranslation("onboarding");
  const getOptionContent = useOptionContent();

  return (
    <StepContent title={t("starter.title")} message={t("starter.message")}>
      <EasyStartCard isMainAction={selectedOptions.length === 0} onStart={onEasyStart} />
      <AppText variant="control" tone="textSecondary" className="-mb-3 text-center">
        {t("packs.title")}
      </AppText>
      {STARTER_PACKS.map(({ id, options }) => (
        <View key={id} className="gap-3">
          <SectionHeading title={t(`packs.${id}`)} />
          <RowGroup>
            {options.map((option) => (
              <ChoiceRow
                key={option.id}
                type="checkbox"
                {...getOptionContent(option)}
                isSelected={selectedOptions.includes(option)}
                onPress={() => onToggleOption(option)}
              />
            ))}
          </RowGroup>
        </View>
      ))}
    </StepContent>
  );
}
