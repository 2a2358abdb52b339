import type { BackupMetadata } from "@ringlet/platform/backupStore";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { AppText } from "../display/AppText";
import { SectionHeading } from "../layout/SectionHeading";
import { GroupedList } from "../lists/GroupedList";
import { RowGroup } from "../lists/RowGroup";
import { AccountRow } from "./AccountRow";
import { BackupListPlaceholder } from "./BackupListPlaceholder";
import { BackupListRow } from "./BackupListRow";
import type { BackupBrowserState } from "./useBackupBrowser";

export type BackupListProps = {
  browser: BackupBrowserState;
  /** Shown under the account's row. */
  settingsRow?: ReactNode;
  onDelete?(backup: BackupMetadata): void;
};

export function BackupList({ browser, settingsRow, onDelete }: BackupListProps) {
  const { t } = useTranslation("backup");
  const backups = browser.backups ?? [];
  const isBusy = browser.operation !== null;
  const heading = backups.length > 0 && (
    <>
      <SectionHeading title={t("list.title")} />
      <AppText variant="caption" tone="textSecondary" className="-mt-1 px-0.5">
        {t("list.hint")}
      </AppText>
    </>
  );

  return (
    <GroupedList
      header={
        <RowGroup>
          <AccountRow isDisabled={isBusy} onSignOut={browser.handleSignOut} />
          {settingsRow}
        </RowGroup>
      }
      sections={[{ key: "backups", heading, data: backups }]}
      getRowKey={(backup) => backup.id}
      renderRow={(backup) => (
        <BackupListRow
          backup={backup}
          isDisabled={isBusy}
          onSelect={browser.handleDownload}
          onDelete={onDelete}
        />
      )}
      footer={backups.length === 0 && <BackupListPlaceholder browser={browser} />}
    />
  );
}
