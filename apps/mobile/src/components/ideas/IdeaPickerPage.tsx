import { useTranslation } from "react-i18next";
import type { PageProps } from "../../navigation/routes";
import { Screen } from "../common/layout/Screen";
import { StackHeader } from "../common/layout/StackHeader";
import { IdeaLibrary } from "./IdeaLibrary";

export function IdeaPickerPage({ route }: PageProps<"IdeaPicker">) {
  const { t } = useTranslation("ideas");

  return (
    <Screen header={<StackHeader title={t("title")} />}>
      <IdeaLibrary preferredKind={route.params?.kind} />
    </Screen>
  );
}
