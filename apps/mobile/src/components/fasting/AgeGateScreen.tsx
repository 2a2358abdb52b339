import { useNavigation } from "@react-navigation/native";
import { settingsChanged } from "@ringlet/store/settings/settingsSlice";
import { useTranslation } from "react-i18next";
import { useAppDispatch } from "../../hooks/storeHooks";
import { SECTION_APPEARANCE } from "../../theme/sectionAppearance";
import { Button } from "../common/controls/Button";
import { EmptyState } from "../common/display/EmptyState";
import { IconTile } from "../common/display/IconTile";
import { Screen } from "../common/layout/Screen";
import { ScrollContent } from "../common/layout/ScrollContent";
import { StackHeader } from "../common/layout/StackHeader";
import { FastingDisclaimer } from "./FastingDisclaimer";

export function AgeGateScreen() {
  const { t } = useTranslation("fasting");
  const navigation = useNavigation();
  const dispatch = useAppDispatch();

  return (
    <Screen
      header={<StackHeader title={t("sections.fasting")} />}
      footer={
        <>
          <Button
            label={t("gate.confirm")}
            onPress={() => dispatch(settingsChanged({ ageConfirmed18: true }))}
          />
          <Button variant="secondary" label={t("actions.cancel")} onPress={navigation.goBack} />
        </>
      }
    >
      <ScrollContent>
        <EmptyState
          illustration={<IconTile {...SECTION_APPEARANCE.fasting} size={96} />}
          title={t("gate.title")}
          message={t("gate.message")}
        />
        <FastingDisclaimer variant="full" />
      </ScrollContent>
    </Screen>
  );
}
