import { useTranslation } from "react-i18next";
import { LookPicker } from "../common/controls/LookPicker";
import { AppText } from "../common/display/AppText";
import { Screen } from "../common/layout/Screen";
import { ScrollContent } from "../common/layout/ScrollContent";
import { SectionHeading } from "../common/layout/SectionHeading";
import { StackHeader } from "../common/layout/StackHeader";
import { HelpGroup } from "./HelpGroup";

export function SettingsPage() {
  const { t } = useTranslation("settings");

  return (
    <Screen header={<StackHeader title={t("title")} />}>
      <ScrollContent>
        <SectionHeading title={t("look.title")} />
        <LookPicker />
        <HelpGroup />
        <AppText variant="caption" tone="textSecondary" className="mt-3 text-center">
          {t("about")}
        </AppText>
      </ScrollContent>
    </Screen>
  );
}
