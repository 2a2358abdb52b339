import { useNavigation } from "@react-navigation/native";
import ChevronLeft from "lucide-react-native/icons/chevron-left";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { useIsLargeText } from "../../../hooks/useIsLargeText";
import { IconButton } from "../controls/IconButton";
import { AppText } from "../display/AppText";

/** The header of a pushed screen. `action` is usually one `IconButton`. */
export function StackHeader({ title, action }: { title?: string; action?: ReactNode }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isLargeText = useIsLargeText();

  return (
    <View className="flex-row items-center gap-2 px-3.5 pt-2 pb-1">
      <IconButton icon={ChevronLeft} label={t("actions.back")} onPress={navigation.goBack} />
      <View className="flex-1">
        {title ? (
          <AppText role="heading" variant="heading" numberOfLines={3} className="text-center">
            {title}
          </AppText>
        ) : null}
      </View>
      <View className={isLargeText ? "min-w-0" : "min-w-12"}>{action}</View>
    </View>
  );
}
