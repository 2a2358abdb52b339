import X from "lucide-react-native/icons/x";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { ScrollView, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { IconButton } from "../controls/IconButton";
import { AppText } from "../display/AppText";
import { ModalLayer } from "./ModalLayer";
import { useCloseOnNavigation } from "./useCloseOnNavigation";

type BottomSheetProps = { title: string; onClose(): void; children: ReactNode };

/** Open while mounted. It is for choices; anything that needs the keyboard is a pushed screen. */
export function BottomSheet({ title, onClose, children }: BottomSheetProps) {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  useCloseOnNavigation(onClose);

  return (
    <ModalLayer label={title} position="bottom" onClose={onClose}>
      <View
        className="w-full max-w-content shrink rounded-t-card bg-background"
        style={{ paddingBottom: insets.bottom }}
      >
        <View className="flex-row items-center gap-2 pt-2 pr-2 pl-5">
          <AppText role="heading" variant="heading" className="flex-1">
            {title}
          </AppText>
          <IconButton variant="plain" icon={X} label={t("actions.close")} onPress={onClose} />
        </View>
        <ScrollView alwaysBounceVertical={false} contentContainerClassName="gap-3 px-4 pt-1 pb-4">
          {children}
        </ScrollView>
      </View>
    </ModalLayer>
  );
}
