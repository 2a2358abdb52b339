import { useNavigation } from "@react-navigation/native";
import {
  MIN_PASSPHRASE_LENGTH,
  removePassphrase,
  setPassphrase,
} from "@ringlet/store/dataTransfer/passphraseThunks";
import type { AppThunk } from "@ringlet/store/storeTypes";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { z } from "zod";
import { useAppDispatch } from "../../hooks/storeHooks";
import { useEditorForm } from "../common/forms/useEditorForm";
import { useConfirm } from "../common/overlays/ConfirmProvider";
import { useShowSnackbar } from "../common/overlays/SnackbarProvider";

const fieldsSchema = z.object({
  passphrase: z.string().min(MIN_PASSPHRASE_LENGTH),
  confirmation: z.string(),
});

export function usePassphrasePage() {
  const { t } = useTranslation("dataTransfer");
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  const confirm = useConfirm();
  const showSnackbar = useShowSnackbar();
  const [saveStatus, setSaveStatus] = useState<"idle" | "pending" | "failed">("idle");

  const { form, handleSave, closeEditor, allowNextSave } = useEditorForm({
    schema: fieldsSchema.refine(({ passphrase, confirmation }) => passphrase === confirmation, {
      path: ["confirmation"],
      message: t("passphrase.mismatch"),
    }),
    defaultValues: { passphrase: "", confirmation: "" },
    fieldLabels: { passphrase: t("passphrase.title") },
    onSave: ({ passphrase }) => saveChange(setPassphrase(passphrase), t("passphrase.saved")),
  });

  async function saveChange(thunk: AppThunk<Promise<void>>, successMessage: string): Promise<void> {
    setSaveStatus("pending");
    try {
      await dispatch(thunk);
    } catch {
      setSaveStatus("failed");
      allowNextSave();
      return;
    }
    showSnackbar({ message: successMessage });
    if (navigation.isFocused()) closeEditor();
  }

  async function handleRemove() {
    const isConfirmed = await confirm({
      title: t("passphrase.remove.title"),
      message: t("passphrase.remove.message"),
      confirmLabel: t("passphrase.remove.confirm"),
    });
    if (isConfirmed) await saveChange(removePassphrase(), t("passphrase.remove.done"));
  }

  return { control: form.control, setFocus: form.setFocus, saveStatus, handleSave, handleRemove };
}
