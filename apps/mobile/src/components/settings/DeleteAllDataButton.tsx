import { deleteAllData } from "@ringlet/store/reset/deleteAllData";
import Trash from "lucide-react-native/icons/trash";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { useAppDispatch } from "../../hooks/storeHooks";
import { useAppLock } from "../common/appLock/useAppLock";
import { Button } from "../common/controls/Button";
import { useShowSnackbar } from "../common/overlays/SnackbarProvider";
import { useConfirmDeleteAllData } from "../common/overlays/useConfirmDeleteAllData";

export function DeleteAllDataButton() {
  const { t } = useTranslation("settings");
  const dispatch = useAppDispatch();
  const appLock = useAppLock();
  const confirmDeletion = useConfirmDeleteAllData();
  const showSnackbar = useShowSnackbar();
  const [isBusy, setIsBusy] = useState(false);

  // Onboarding replaces this screen once the records are deleted, so the result is a snackbar.
  async function runDeletion() {
    setIsBusy(true);
    showSnackbar(null);
    const result = await dispatch(deleteAllData());
    await appLock.loadConfig();
    setIsBusy(false);
    showSnackbar({
      message: t(`deleteAllData.result.${result}`),
      actions: result === "deleted" ? [] : [{ label: t("actions.retry"), onPress: handlePress }],
    });
  }

  async function handlePress() {
    if (await confirmDeletion()) await runDeletion();
  }

  return (
    <Button
      variant="danger"
      icon={Trash}
      label={t("deleteAllData.action")}
      isBusy={isBusy}
      onPress={handlePress}
    />
  );
}
