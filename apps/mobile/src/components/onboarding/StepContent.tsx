import type { ReactNode } from "react";
import { ScrollView, View } from "react-native";
import { AppText } from "../common/display/AppText";

type StepContentProps = { title: string; message: string; children: ReactNode };

/** The text comes first, so that a short screen scrolls the illustration and not the words. */
export function StepContent({ title, message, children }: StepContentProps) {
  return (
    <ScrollView alwaysBounceVertical={false} contentContainerClassName="grow gap-4 p-4">
      <View className="items-center gap-2">
        <AppText role="heading" variant="display" className="text-center">
          {title}
        </AppText>
        <AppText tone="textSecondary" className="max-w-80 text-center">
          {message}
        </AppText>
      </View>
      {children}
    </ScrollView>
  );
}
