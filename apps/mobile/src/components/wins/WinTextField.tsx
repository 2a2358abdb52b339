import { countCharacters } from "@ringlet/domain/records/countCharacters";
import type { WinDraft } from "@ringlet/domain/wins/winDraft";
import { MAX_WIN_LENGTH } from "@ringlet/domain/wins/winSchema";
import { type Control, useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { FormTextField } from "../common/forms/TextField";

type WinTextFieldProps = { control: Control<WinDraft, unknown, WinDraft>; maxHeight?: number };

/** It has no `maxLength`, which would silently cut pasted text. */
export function WinTextField({ control, maxHeight }: WinTextFieldProps) {
  const { t } = useTranslation("wins");
  const length = countCharacters(useWatch({ control, name: "text" }));

  return (
    <FormTextField
      control={control}
      name="text"
      multiline
      label={t("text.label")}
      placeholder={t("text.placeholder")}
      hint={
        length > MAX_WIN_LENGTH
          ? t("text.excess", { count: length - MAX_WIN_LENGTH })
          : t("text.counter", { length, limit: MAX_WIN_LENGTH })
      }
      style={{ maxHeight }}
    />
  );
}
