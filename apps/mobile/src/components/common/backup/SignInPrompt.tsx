import CloudUpload from "lucide-react-native/icons/cloud-upload";
import EyeOff from "lucide-react-native/icons/eye-off";
import KeyRound from "lucide-react-native/icons/key-round";
import Pointer from "lucide-react-native/icons/pointer";
import { useTranslation } from "react-i18next";
import { Button } from "../controls/Button";
import { EmptyState } from "../display/EmptyState";
import { IconTile } from "../display/IconTile";
import { ListRow } from "../lists/ListRow";
import { RowGroup } from "../lists/RowGroup";

const FACTS = [
  { name: "privacy", icon: EyeOff, hue: "teal" },
  { name: "manual", icon: Pointer, hue: "amber" },
  { name: "encryption", icon: KeyRound, hue: "violet" },
] as const;

export function SignInPrompt({ isBusy, onSignIn }: { isBusy: boolean; onSignIn(): void }) {
  const { t } = useTranslation("backup");

  return (
    <>
      <EmptyState
        illustration={<IconTile icon={CloudUpload} hue="blue" size={96} />}
        title={t("signedOut.title")}
        message={t("signedOut.message")}
      >
        <Button label={t("signedOut.action")} isBusy={isBusy} onPress={onSignIn} />
      </EmptyState>
      <RowGroup>
        {FACTS.map(({ name, ...appearance }) => (
          <ListRow
            key={name}
            {...appearance}
            title={t(`signedOut.${name}.title`)}
            subtitle={t(`signedOut.${name}.subtitle`)}
          />
        ))}
      </RowGroup>
    </>
  );
}
