import { MAX_NOTE_LENGTH } from "@ringlet/domain/checkIns/checkInSchema";
import { countCharacters } from "@ringlet/domain/records/countCharacters";
import { joinDetails } from "@ringlet/i18n/joinDetails";
import { useTranslation } from "react-i18next";
import { useFormatters } from "../../hooks/useFormatters";
import { TextField } from "../common/forms/TextField";

type NoteFieldProps = {
  note: string;
  error: string | undefined;
  hasMood: boolean;
  isDirty: boolean;
  onChange(note: string): void;
};

export function NoteField({ note, error, hasMood, isDirty, onChange }: NoteFieldProps) {
  const { t } = useTranslation("checkIns");
  const { formatNumber } = useFormatters();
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
        hasMood && !isDirty && t("saved"),
        !hasMood && isDirty && t("note.needsMood"),
      )}
      error={error}
      value={note}
      onChangeText={onChange}
    />
  );
}
