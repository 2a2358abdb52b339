import Lightbulb from "lucide-react-native/icons/lightbulb";
import { useTranslation } from "react-i18next";
import { useIsLargeText } from "../../../hooks/useIsLargeText";
import { IconButton } from "../controls/IconButton";
import { TextButton } from "../controls/TextButton";

/** A header action. With large text it is an icon, which leaves the width to the header's title. */
export function IdeasButton({ onPress }: { onPress(): void }) {
  const { t } = useTranslation("ideas");
  const isLargeText = useIsLargeText();

  if (isLargeText) return <IconButton icon={Lightbulb} label={t("title")} onPress={onPress} />;
  return <TextButton label={t("title")} onPress={onPress} />;
}
