import {
  type CheckIn,
  checkInSchema,
  MAX_NOTE_LENGTH,
} from "@ringlet/domain/checkIns/checkInSchema";
import { countCharacters } from "@ringlet/domain/records/countCharacters";
import { describeFieldIssue } from "@ringlet/i18n/describeFieldIssue";
import { joinDetails } from "@ringlet/i18n/joinDetails";
import { selectNoteDraft } from "@ringlet/store/checkIns/noteDraftSelectors";
import { useTranslation } from "react-i18next";
import { useAppSelector } from "../../hooks/storeHooks";
import { useFormatters } from "../../hooks/useFormatters";
import { TextField } from "../common/forms/TextField";

type NoteFieldProps = { checkIn: CheckIn | undefined; onChange(note: string): void };

/** The only subscriber to the draft's text, so typing does not re-render the page. */
export function NoteField({ checkIn, onChange }: NoteFieldProps) {
  const { t } = useTranslation("checkIns");
  const { formatNumber } = useFormatters();
  const savedNote = checkIn?.note ?? "";
  const note = useAppSelector(selectNoteDraft)?.note ?? savedNote;
  const isDirty = note.trim() !== savedNote;
  const { error } = checkInSchema.shape.note.safeParse(note, {
    error: (issue) => describeFieldIssue(issue, t("note.label"), formatNumber),
  });
  const counter = t("fraction", {
    value: formatNumber(countCharacters(note)),
    total: formatNumber(MAX_NOTE_LENGTH),
  });

  return (
    <TextField
      multiline
      label={t("note.label")}
      placeholder={t("note.placeholder")}
      hint={joinDetails(
        counter,
        checkIn && !isDirty && t("saved"),
        !checkIn && isDirty && t("note.needsMood"),
      )}
      error={error?.issues[0]?.message}
      value={note}
      onChangeText={onChange}
    />
  );
}
