import type { Hue } from "@ringlet/domain/appearance/appearanceSchema";
import { View } from "react-native";
import { AppText } from "../display/AppText";
import { Card } from "../layout/Card";
import { ProgressBar } from "./ProgressBar";

type ProgressCardProps = {
  label: string;
  value: string;
  progress: number;
  hue: Hue;
  caption?: string;
};

export function ProgressCard({ label, value, progress, hue, caption }: ProgressCardProps) {
  return (
    <Card accessible className="gap-2 p-4">
      <View className="flex-row flex-wrap justify-between gap-x-3">
        <AppText variant="label">{label}</AppText>
        <AppText variant="label">{value}</AppText>
      </View>
      <ProgressBar progress={progress} hue={hue} />
      {caption ? (
        <AppText variant="caption" tone="textSecondary">
          {caption}
        </AppText>
      ) : null}
    </Card>
  );
}
