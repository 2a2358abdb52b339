import Trash from "lucide-react-native/icons/trash";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { Button } from "../common/controls/Button";
import { Banner } from "../common/display/Banner";
import { useConfirmDeleteAllData } from "../common/overlays/useConfirmDeleteAllData";
import type { DataDeletion } from "./useDataDeletion";

export function DeletionButton({ deletion }: { deletion: DataDeletion }) {
  const { t } = useTranslation("settings");
  const confirmDeletion = useConfirmDeleteAllData();
  const [errorMessage, setErrorMessage] = useState<string | null>(null);

  async function handlePress() {
    if (!(await confirmDeletion())) return;
    setErrorMessage(null);
    const result = await deletion.runDeletion();
    if (result !== "deleted") setErrorMessage(t(`deleteAllData.result.${result}`));
  }

  return (
    <>
      <Button
        variant="danger"
        icon={Trash}
        label={t("deleteAllData.action")}
        isBusy={deletion.isRunning}
        onPress={handlePress}
      />
      {errorMessage !== null && <Banner tone="error" message={errorMessage} />}
    </>
  );
}
