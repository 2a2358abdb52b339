import type { AdoptionResult } from "@ringlet/store/dataTransfer/exportKey";
import Check from "lucide-react-native/icons/check";
import { useTranslation } from "react-i18next";
import { Button } from "../controls/Button";
import { Banner } from "../display/Banner";
import { IconTile } from "../display/IconTile";
import { useAnnouncement } from "../display/useAnnouncement";
import { MessageScreen } from "../layout/MessageScreen";

type ImportDoneStepProps = { adoptionResult: AdoptionResult; onClose(): void };

export function ImportDoneStep({ adoptionResult, onClose }: ImportDoneStepProps) {
  const { t } = useTranslation("dataTransfer");
  useAnnouncement(t("import.done.title"));

  return (
    <MessageScreen
      illustration={<IconTile icon={Check} hue="green" size={96} />}
      title={t("import.done.title")}
      message={t("import.done.message")}
    >
      {adoptionResult === "adopted" && <Banner message={t("import.done.adopted")} />}
      {adoptionResult === "failed" && (
        <Banner tone="error" message={t("import.done.adoptionFailed")} />
      )}
      <Button label={t("actions.done")} onPress={onClose} />
    </MessageScreen>
  );
}
