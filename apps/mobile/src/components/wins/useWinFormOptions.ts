import { type WinDraft, winDraftSchema } from "@ringlet/domain/wins/winDraft";
import { useTranslation } from "react-i18next";
import { useToday } from "../../hooks/storeHooks";
import type { ValidatedFormOptions } from "../common/forms/useValidatedForm";

export function useWinFormOptions(
  defaultValues: WinDraft,
): ValidatedFormOptions<WinDraft, WinDraft> {
  const { t } = useTranslation("wins");
  const today = useToday();

  // A stored date can be later than `today` after a change of time zone, and stays valid.
  const isDateAllowed = ({ date }: WinDraft) =>
    date === null || date <= today || date === defaultValues.date;

  return {
    schema: winDraftSchema.refine(isDateAllowed, { path: ["date"], message: t("date.future") }),
    defaultValues,
    fieldLabels: { text: t("text.name") },
  };
}
