import Trash from "lucide-react-native/icons/trash";
import { useTranslation } from "react-i18next";
import type { PageProps } from "../../navigation/routes";
import { Button } from "../common/controls/Button";
import { IconButton } from "../common/controls/IconButton";
import { Card } from "../common/layout/Card";
import { DeferredContent } from "../common/layout/DeferredContent";
import { EditorContent } from "../common/layout/EditorContent";
import { Screen } from "../common/layout/Screen";
import { StackHeader } from "../common/layout/StackHeader";
import { CheckInHeading } from "./CheckInHeading";
import { CheckInHistory } from "./CheckInHistory";
import { MoodPicker } from "./MoodPicker";
import { NoteField } from "./NoteField";
import { SupportFooter } from "./SupportFooter";
import { useCheckInPage } from "./useCheckInPage";

export function CheckInPage(props: PageProps<"CheckIn">) {
  const { t } = useTranslation("checkIns");
  const page = useCheckInPage(props);
  const { date, today, checkIn } = page;
  const deleteButton = checkIn && (
    <IconButton icon={Trash} label={t("delete")} onPress={page.handleDelete} />
  );

  return (
    <Screen header={<StackHeader title={t("sections.checkIns")} action={deleteButton} />}>
      <EditorContent>
        <Card className="gap-4 px-2 pt-5 pb-4">
          <CheckInHeading date={date} />
          <MoodPicker value={checkIn?.mood} onChange={page.handleSelectMood} />
        </Card>
        <NoteField checkIn={checkIn} onChange={page.handleChangeNote} />
        {date !== today && (
          <Button
            variant="secondary"
            label={t("showToday")}
            onPress={() => page.handleSelectDate(today)}
          />
        )}
        <CheckInHistory selectedDate={date} onSelectDate={page.handleSelectDate} />
        <DeferredContent>
          <SupportFooter />
        </DeferredContent>
      </EditorContent>
    </Screen>
  );
}
