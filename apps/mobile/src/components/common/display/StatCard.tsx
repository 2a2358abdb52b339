import { Card } from "../layout/Card";
import { AppText } from "./AppText";

export function StatCard({ value, label }: { value: string; label: string }) {
  return (
    <Card accessible className="grow p-4">
      <AppText variant="display">{value}</AppText>
      <AppText variant="caption" tone="textSecondary">
        {label}
      </AppText>
    </Card>
  );
}
