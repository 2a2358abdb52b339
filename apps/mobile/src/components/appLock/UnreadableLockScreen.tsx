import { useState } from "react";
import { useTranslation } from "react-i18next";
import { useAppLock } from "../common/appLock/useAppLock";
import { Button } from "../common/controls/Button";
import { Banner } from "../common/display/Banner";
import { MessageScreen } from "../common/layout/MessageScreen";
import { DeletionButton } from "./DeletionButton";
import type { DataDeletion } from "./useDataDeletion";

/** Most read failures are transient, so the deletion is offered only after a failed retry. */
export function UnreadableLockScreen({ deletion }: { deletion: DataDeletion }) {
  const { t } = useTranslation("appLock");
  const appLock = useAppLock();
  const [hasRetried, setHasRetried] = useState(false);

  async function handleRetry() {
    await appLock.loadConfig();
    setHasRetried(true);
  }

  return (
    <MessageScreen title={t("locked.title")} message={t("unreadable.message")}>
      <Button label={t("actions.retry")} isDisabled={deletion.isRunning} onPress={handleRetry} />
      {hasRetried && (
        <>
          <Banner tone="error" message={t("unreadable.retryFailed")} />
          <DeletionButton deletion={deletion} />
        </>
      )}
    </MessageScreen>
  );
}
