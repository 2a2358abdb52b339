import { NewerSchemaVersionError } from "@ringlet/store/persistence/readSnapshot";
import { useTranslation } from "react-i18next";
import { Button } from "../common/controls/Button";
import { Banner } from "../common/display/Banner";
import { MessageScreen } from "../common/layout/MessageScreen";
import { useRecoveryPage } from "./useRecoveryPage";

type RecoveryPageProps = { loadError: unknown; onReload(): Promise<boolean> };

export function RecoveryPage({ loadError, onReload }: RecoveryPageProps) {
  const { t } = useTranslation("startup");
  const { isBusy, errorMessage, handleRetry, handleReset } = useRecoveryPage(onReload);
  const cause = loadError instanceof NewerSchemaVersionError ? "newerVersion" : "unreadable";

  return (
    <MessageScreen title={t(`recovery.${cause}.title`)} message={t(`recovery.${cause}.message`)}>
      {errorMessage !== null && <Banner tone="error" message={errorMessage} />}
      <Button label={t("actions.retry")} isDisabled={isBusy} onPress={handleRetry} />
      <Button
        variant="danger"
        label={t("recovery.reset.action")}
        isDisabled={isBusy}
        onPress={handleReset}
      />
    </MessageScreen>
  );
}
