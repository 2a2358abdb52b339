import { useTranslation } from "react-i18next";
import { Screen } from "../common/layout/Screen";
import { TabHeader } from "../common/layout/TabHeader";
import { IdeaLibrary } from "./IdeaLibrary";

export function IdeasPage() {
  const { t } = useTranslation("ideas");

  return (
    <Screen header={<TabHeader caption={t("caption")} title={t("title")} />}>
      <IdeaLibrary />
    </Screen>
  );
}
