import ChevronLeft from "lucide-react-native/icons/chevron-left";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { IconButton } from "../controls/IconButton";
import { AppText } from "../display/AppText";
import { SafeAreaFrame } from "../layout/SafeAreaFrame";
import { ScreenFooter } from "../layout/ScreenFooter";
import { useHardwareBack } from "../overlays/useHardwareBack";
import { BackupBrowser } from "./BackupBrowser";
import { BackupProgress } from "./BackupProgress";
import { useBackupBrowser } from "./useBackupBrowser";

type BackupPickerProps = {
  /** Receives the downloaded export file of the backup that the user chose. */
  onSelect(bytes: Uint8Array): void;
  onCancel(): void;
};

/** A full screen with the sign-in and the list. It needs neither the store nor the navigator. */
export function BackupPicker({ onSelect, onCancel }: BackupPickerProps) {
  const { t } = useTranslation("backup");
  const browser = useBackupBrowser(onSelect);
  useHardwareBack(onCancel);

  return (
    <SafeAreaFrame>
      <View className="flex-row items-center gap-2 px-3.5 pt-2 pb-1">
        <IconButton icon={ChevronLeft} label={t("actions.back")} onPress={onCancel} />
        <AppText role="heading" variant="heading" className="mr-14 flex-1 text-center">
          {t("pickerTitle")}
        </AppText>
      </View>
      <BackupBrowser
        browser={browser}
        notConfiguredAction={{ label: t("actions.close"), onPress: onCancel }}
      />
      {browser.operation === "download" && (
        <ScreenFooter>
          <BackupProgress operation="download" progress={browser.progress} />
        </ScreenFooter>
      )}
    </SafeAreaFrame>
  );
}
