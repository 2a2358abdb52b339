import Cloud from "lucide-react-native/icons/cloud";
import LogOut from "lucide-react-native/icons/log-out";
import { useTranslation } from "react-i18next";
import { useIsLargeText } from "../../../hooks/useIsLargeText";
import { Button } from "../controls/Button";
import { IconButton } from "../controls/IconButton";
import { ListRow } from "../lists/ListRow";

export function AccountRow({ isDisabled, onSignOut }: { isDisabled: boolean; onSignOut(): void }) {
  const { t } = useTranslation("backup");
  const isLargeText = useIsLargeText();
  const signOutProps = { label: t("account.signOut"), isDisabled, onPress: onSignOut };

  return (
    <ListRow
      icon={Cloud}
      hue="blue"
      title={t("account.title")}
      subtitle={t("account.signedIn")}
      trailing={
        isLargeText ? (
          <IconButton variant="muted" icon={LogOut} {...signOutProps} />
        ) : (
          <Button variant="plain" {...signOutProps} />
        )
      }
    />
  );
}
