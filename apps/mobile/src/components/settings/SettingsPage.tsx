import { useTranslation } from "react-i18next";
import { LookPicker } from "../common/controls/LookPicker";
import { AppText } from "../common/display/AppText";
import { DeferredContent } from "../common/layout/DeferredContent";
import { Screen } from "../common/layout/Screen";
import { ScrollContent } from "../common/layout/ScrollContent";
import { SectionHeading } from "../common/layout/SectionHeading";
import { StackHeader } from "../common/layout/StackHeader";
import { RowGroup } from "../common/lists/RowGroup";
import { AppLockRow } from "./AppLockRow";
import { BackupRow } from "./BackupRow";
import { DataTransferRow } from "./DataTransferRow";
import { DeleteAllDataButton } from "./DeleteAllDataButton";
import { HelpGroup } from "./HelpGroup";
import { PrivacyRow } from "./PrivacyRow";
import { RemindersRow } from "./RemindersRow";

export function SettingsPage() {
  const { t } = useTranslation("settings");

  return (
    <Screen header={<StackHeader title={t("title")} />}>
      <ScrollContent>
        <SectionHeading title={t("look.title")} />
        <LookPicker />
        <RowGroup>
          <RemindersRow />
          <AppLockRow />
        </RowGroup>
        <SectionHeading title={t("dataTitle")} />
        <RowGroup>
          <DataTransferRow />
          <BackupRow />
          <PrivacyRow />
        </RowGroup>
        <DeferredContent>
          <HelpGroup />
          <DeleteAllDataButton />
          <AppText variant="caption" tone="textSecondary" className="mt-3 text-center">
            {t("about")}
          </AppText>
        </DeferredContent>
      </ScrollContent>
    </Screen>
  );
}
