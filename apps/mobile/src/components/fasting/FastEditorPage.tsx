import Trash from "lucide-react-native/icons/trash";
import { useTranslation } from "react-i18next";
import type { PageProps } from "../../navigation/routes";
import { Button } from "../common/controls/Button";
import { EditorScreen } from "../common/forms/EditorScreen";
import { FastTimeFields } from "./FastTimeFields";
import { useFastEditorPage } from "./useFastEditorPage";

export function FastEditorPage({ route }: PageProps<"FastEditor">) {
  const { t } = useTranslation("fasting");
  const fastId = route.params?.fastId;
  const { control, handleSave, handleDelete } = useFastEditorPage(fastId);
  const isNew = fastId === undefined;

  return (
    <EditorScreen title={t(isNew ? "add" : "editor.editTitle")} onSave={handleSave}>
      <FastTimeFields control={control} name="start" />
      <FastTimeFields control={control} name="end" hint={t("editor.endHint")} />
      {!isNew && (
        <Button variant="danger" icon={Trash} label={t("delete")} onPress={handleDelete} />
      )}
    </EditorScreen>
  );
}
