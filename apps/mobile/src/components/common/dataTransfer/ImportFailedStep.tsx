import FileX from "lucide-react-native/icons/file-x";
import { useTranslation } from "react-i18next";
import { Button } from "../controls/Button";
import { Banner } from "../display/Banner";
import { IconTile } from "../display/IconTile";
import { MessageScreen } from "../layout/MessageScreen";

export function ImportFailedStep({ message, onClose }: { message: string; onClose(): void }) {
  const { t } = useTranslation("dataTransfer");

  return (
    <MessageScreen
      illustration={<IconTile icon={FileX} hue="rose" size={96} />}
      title={t("import.failed.title")}
      message={t("import.failed.message")}
    >
      <Banner tone="error" message={message} />
      <Button label={t("actions.close")} onPress={onClose} />
    </MessageScreen>
  );
}
