import { useNavigation } from "@react-navigation/native";
import type { IntervalItem } from "@ringlet/domain/items/itemSchema";
import { saveItems } from "@ringlet/store/items/itemThunks";
import type { AppThunk } from "@ringlet/store/storeTypes";
import type { FieldValues } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { useAppDispatch } from "../../../hooks/storeHooks";
import { useEditorForm } from "../forms/useEditorForm";
import type { ValidatedFormOptions } from "../forms/useValidatedForm";
import { useShowSnackbar } from "../overlays/SnackbarProvider";

type IntervalItemEditorOptions<Draft extends FieldValues> = ValidatedFormOptions<Draft, Draft> & {
  /** The item to update. When it is undefined, saving dispatches `createItem`. */
  item: IntervalItem | undefined;
  createItem(draft: Draft): AppThunk;
  getName(draft: Draft): string;
  onSaved?(draft: Draft): void;
};

/** The form of a room task, chore or person editor. */
export function useIntervalItemEditor<Draft extends FieldValues>({
  item,
  createItem,
  getName,
  onSaved,
  ...formOptions
}: IntervalItemEditorOptions<Draft>) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const showSnackbar = useShowSnackbar();

  function saveDraft(draft: Draft) {
    if (item) {
      dispatch(saveItems([{ ...item, ...draft }]));
    } else {
      dispatch(createItem(draft));
      showSnackbar({ message: t("added", { name: getName(draft) }) });
    }
    onSaved?.(draft);
    navigation.goBack();
  }

  return useEditorForm({ ...formOptions, onSave: saveDraft });
}
