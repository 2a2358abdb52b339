import Plus from "lucide-react-native/icons/plus";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { Button } from "../controls/Button";
import { IconButton } from "../controls/IconButton";
import { AddItemSheet } from "./AddItemSheet";

/** Opens the menu of things to add. The compact form is a round button for a header. */
export function AddItemButton({ isCompact = false }: { isCompact?: boolean }) {
  const { t } = useTranslation("items");
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const openSheet = () => setIsSheetOpen(true);

  return (
    <>
      {isCompact ? (
        <IconButton variant="primary" icon={Plus} label={t("add.title")} onPress={openSheet} />
      ) : (
        <Button icon={Plus} label={t("actions.add")} onPress={openSheet} />
      )}
      {isSheetOpen && <AddItemSheet onClose={() => setIsSheetOpen(false)} />}
    </>
  );
}
