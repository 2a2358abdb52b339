import { describeBackupFailure } from "@ringlet/i18n/describeBackup";
import CloudOff from "lucide-react-native/icons/cloud-off";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { type Action, Button } from "../controls/Button";
import { Banner } from "../display/Banner";
import { EmptyState } from "../display/EmptyState";
import { IconTile } from "../display/IconTile";
import { ScrollContent } from "../layout/ScrollContent";
import { BackupList, type BackupListProps } from "./BackupList";
import { BackupListPlaceholder } from "./BackupListPlaceholder";
import { SignInPrompt } from "./SignInPrompt";

type BackupBrowserProps = BackupListProps & {
  /** The alternative that a build without client ids offers. */
  notConfiguredAction: Action;
};

/** The body of a backup screen. A failure stays visible while the list scrolls. */
export function BackupBrowser({ notConfiguredAction, ...listProps }: BackupBrowserProps) {
  const { t } = useTranslation("backup");
  const { browser } = listProps;
  const { status, operation, failureReason } = browser;

  return (
    <>
      {failureReason !== null && (
        <View className="px-4 pb-2">
          <Banner tone="error" message={describeBackupFailure(failureReason)} />
        </View>
      )}
      {status === "signedIn" ? (
        <BackupList {...listProps} />
      ) : (
        <ScrollContent>
          {status === null && <BackupListPlaceholder browser={browser} />}
          {status === "signedOut" && (
            <SignInPrompt isBusy={operation === "signIn"} onSignIn={browser.handleSignIn} />
          )}
          {status === "notConfigured" && (
            <EmptyState
              illustration={<IconTile icon={CloudOff} hue="blue" size={96} />}
              title={t("notConfigured.title")}
              message={t("notConfigured.message")}
            >
              <Button {...notConfiguredAction} />
            </EmptyState>
          )}
        </ScrollContent>
      )}
    </>
  );
}
