import { useIsFocused } from "@react-navigation/native";
import { use } from "react";
import { useTranslation } from "react-i18next";
import { Pressable, View } from "react-native";
import { useIsLargeText } from "../../../hooks/useIsLargeText";
import type { Action } from "../controls/Button";
import { AppText } from "../display/AppText";
import { SnackbarStateContext, useShowSnackbar } from "./SnackbarProvider";

/** Each `Screen` has one, so the message sits above that screen's footer or tab bar. */
export function Snackbar() {
  const { t } = useTranslation();
  const { content, isPersistent } = use(SnackbarStateContext);
  const showSnackbar = useShowSnackbar();
  const isFocused = useIsFocused();
  const isLargeText = useIsLargeText();

  if (!content || !isFocused) return null;
  const actions = [...(content.actions ?? [])];
  if (isPersistent) actions.push({ label: t("actions.dismiss"), onPress: () => {} });

  function handleAction(action: Action) {
    showSnackbar(null);
    action.onPress();
  }

  return (
    <View
      className={`absolute inset-x-4 bottom-2 flex-row flex-wrap items-center justify-end rounded-card bg-primary px-2 ${content.isNarrow ? "mr-[72px]" : "mr-0"}`}
    >
      <AppText
        variant="caption"
        tone="background"
        className={`my-3.5 grow px-2.5 ${isLargeText ? "w-full" : "w-32"}`}
      >
        {content.message}
      </AppText>
      <View className="max-w-full flex-row flex-wrap justify-end">
        {actions.map((action) => (
          <Pressable
            key={action.label}
            role="button"
            aria-label={action.label}
            onPress={() => handleAction(action)}
            className="min-h-12 max-w-full justify-center px-2.5 active:opacity-70"
          >
            <AppText variant="control" tone="background" className="underline">
              {action.label}
            </AppText>
          </Pressable>
        ))}
      </View>
    </View>
  );
}
