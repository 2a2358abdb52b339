import type { Win } from "@ringlet/domain/wins/winSchema";
import { selectWin } from "@ringlet/store/wins/winSelectors";
import Trash from "lucide-react-native/icons/trash";
import { useTranslation } from "react-i18next";
import { useAppSelector, useToday } from "../../hooks/storeHooks";
import type { PageProps } from "../../navigation/routes";
import { Button } from "../common/controls/Button";
import { FormDateTimeField } from "../common/forms/DateTimeField";
import { EditorScreen } from "../common/forms/EditorScreen";
import { DeletedRecordScreen } from "../common/layout/DeletedRecordScreen";
import { useWinEditor } from "./useWinEditor";
import { WinTextField } from "./WinTextField";

export function WinEditorPage({ route }: PageProps<"WinEditor">) {
  const win = useAppSelector((state) => selectWin(state, route.params.winId));
  return win ? <WinEditor win={win} /> : <DeletedRecordScreen />;
}

function WinEditor({ win }: { win: Win }) {
  const { t } = useTranslation("wins");
  const today = useToday();
  const { control, handleSave, handleDelete } = useWinEditor(win);

  return (
    <EditorScreen title={t("editTitle")} onSave={handleSave}>
      <WinTextField control={control} />
      <FormDateTimeField
        control={control}
        name="date"
        mode="date"
        label={t("date.label")}
        maxDate={today}
      />
      <Button variant="danger" icon={Trash} label={t("actions.delete")} onPress={handleDelete} />
    </EditorScreen>
  );
}
