import Lightbulb from "lucide-react-native/icons/lightbulb";
import { useTranslation } from "react-i18next";
import { IconButton } from "../common/controls/IconButton";

export function ChoreIdeasButton({ onPress }: { onPress(): void }) {
  const { t } = useTranslation("recurringItems");
  return <IconButton icon={Lightbulb} label={t("ideas.title")} onPress={onPress} />;
}
