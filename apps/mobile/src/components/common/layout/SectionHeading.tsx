import type { ReactNode } from "react";
import { View } from "react-native";
import { AppText } from "../display/AppText";

/** `trailing` is usually a `TextButton` or a short count. */
export function SectionHeading({ title, trailing }: { title: string; trailing?: ReactNode }) {
  return (
    <View className="mt-1 -mb-1 flex-row items-center justify-between gap-3 px-0.5">
      <AppText role="heading" variant="heading" className="flex-1">
        {title}
      </AppText>
      {trailing ? (
        <View className="-my-3 min-h-12 max-w-[45%] justify-center">{trailing}</View>
      ) : null}
    </View>
  );
}
