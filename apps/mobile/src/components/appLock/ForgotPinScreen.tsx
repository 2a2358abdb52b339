import { useTranslation } from "react-i18next";
import { Button } from "../common/controls/Button";
import { MessageScreen } from "../common/layout/MessageScreen";
import { DeletionButton } from "./DeletionButton";
import type { DataDeletion } from "./useDataDeletion";

type ForgotPinScreenProps = { deletion: DataDeletion; onClose(): void };

export function ForgotPinScreen({ deletion, onClose }: ForgotPinScreenProps) {
  const { t } = useTranslation("appLock");

  return (
    <MessageScreen title={t("forgotPin.title")} message={t("forgotPin.message")}>
      <Button label={t("forgotPin.back")} isDisabled={deletion.isRunning} onPress={onClose} />
      <DeletionButton deletion={deletion} />
    </MessageScreen>
  );
}
