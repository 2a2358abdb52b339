import X from "lucide-react-native/icons/x";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { IconButton } from "../controls/IconButton";
import { EditorContent } from "../layout/EditorContent";
import { SafeAreaFrame } from "../layout/SafeAreaFrame";
import { ScreenFooter } from "../layout/ScreenFooter";

type ImportStepFrameProps = { footer: ReactNode; onCancel(): void; children: ReactNode };

/** The layout of a `Screen`, without the parts that need the store or the navigator. */
export function ImportStepFrame({ footer, onCancel, children }: ImportStepFrameProps) {
  const { t } = useTranslation("dataTransfer");

  return (
    <SafeAreaFrame>
      <View className="px-3.5 pt-2 pb-1">
        <IconButton icon={X} label={t("import.cancel")} onPress={onCancel} />
      </View>
      <View className="flex-1">
        <EditorContent>{children}</EditorContent>
      </View>
      <ScreenFooter>{footer}</ScreenFooter>
    </SafeAreaFrame>
  );
}
