import CircleAlert from "lucide-react-native/icons/circle-alert";
import Info from "lucide-react-native/icons/info";
import { View } from "react-native";
import type { Action } from "../controls/Button";
import { TextButton } from "../controls/TextButton";
import { AppText } from "./AppText";
import { Icon } from "./Icon";
import { useAnnouncement } from "./useAnnouncement";

type BannerProps = { message: string; tone?: "info" | "error"; action?: Action };

export function Banner({ message, tone = "info", action }: BannerProps) {
  const isError = tone === "error";
  useAnnouncement(isError ? message : undefined);

  return (
    <View
      className={`flex-row gap-3 rounded-field border px-4 pt-3 ${isError ? "border-danger bg-surface" : "border-muted bg-muted"}`}
    >
      <Icon icon={isError ? CircleAlert : Info} tone={isError ? "danger" : "textSecondary"} />
      <View className={`flex-1 items-start ${action ? "pb-0" : "pb-3"}`}>
        <AppText role={isError ? "alert" : undefined} variant="caption" className="max-w-full">
          {message}
        </AppText>
        {action && <TextButton {...action} />}
      </View>
    </View>
  );
}
