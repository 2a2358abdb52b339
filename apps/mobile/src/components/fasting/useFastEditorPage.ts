import { useNavigation } from "@react-navigation/native";
import { type FastDraft, getFastIssue } from "@ringlet/domain/fasting/fastDraft";
import { selectFast, selectFastLog } from "@ringlet/store/fasting/fastSelectors";
import { saveFast } from "@ringlet/store/fasting/fastThunks";
import { useAppDispatch, useAppSelector } from "../../hooks/storeHooks";
import { useServices } from "../../hooks/useServices";
import { useEditorForm } from "../common/forms/useEditorForm";
import { createFastFormSchema, type FastFormValues, getFastFormValues } from "./fastForm";
import { useFastActions } from "./useFastActions";

export function useFastEditorPage(fastId: string | undefined) {
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const { clock } = useServices();
  const fastActions = useFastActions();
  const log = useAppSelector(selectFastLog);
  const fast = useAppSelector((state) => selectFast(state, fastId));

  const { form, handleSave, closeEditor } = useEditorForm<FastFormValues, FastDraft>({
    schema: createFastFormSchema(fast, (draft) => getFastIssue(draft, log, clock.getTimestamp())),
    defaultValues: getFastFormValues(fast),
    fieldLabels: {},
    onSave(draft) {
      dispatch(saveFast(draft));
      navigation.goBack();
    },
  });

  function handleDelete() {
    if (!fast) return;
    closeEditor();
    fastActions.handleDelete(fast);
  }

  return { control: form.control, handleSave, handleDelete };
}
