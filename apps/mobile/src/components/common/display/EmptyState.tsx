import type { ReactNode } from "react";
import { View } from "react-native";
import { AppText } from "./AppText";
import { RingMark } from "./RingMark";

type EmptyStateProps = {
  title: string;
  message: string;
  illustration?: ReactNode;
  /** The buttons that lead out of the empty state. */
  children?: ReactNode;
};

export function EmptyState({ title, message, illustration, children }: EmptyStateProps) {
  return (
    <View className="items-center gap-2 px-4 py-8">
      <View className="mb-3">{illustration ?? <RingMark size={112} />}</View>
      <AppText role="heading" variant="title" className="text-center">
        {title}
      </AppText>
      <AppText tone="textSecondary" className="max-w-80 text-center">
        {message}
      </AppText>
      {children ? <View className="mt-4 w-full max-w-80 gap-2">{children}</View> : null}
    </View>
  );
}
