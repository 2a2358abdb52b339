import { Pressable, type PressableProps, View, type ViewProps } from "react-native";

const CARD_CLASS_NAME = "rounded-card border border-divider bg-surface";

export function Card({ className = "", ...viewProps }: ViewProps) {
  return <View className={`${CARD_CLASS_NAME} ${className}`} {...viewProps} />;
}

export function PressableCard({ className = "", ...pressableProps }: PressableProps) {
  return (
    <Pressable
      role="button"
      className={`${CARD_CLASS_NAME} active:opacity-70 ${className}`}
      {...pressableProps}
    />
  );
}
