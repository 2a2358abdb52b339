import type { ReactNode } from "react";
import { View } from "react-native";
import { AppText } from "../display/AppText";
import { useAnnouncement } from "../display/useAnnouncement";

export type FieldProps = { label: string; hint?: string; error?: string };

/** A visible label above an input, and its hint or error below. */
export function Field({ label, hint, error, children }: FieldProps & { children: ReactNode }) {
  return (
    <View className="gap-1.5 pb-1">
      <AppText variant="control" className="px-0.5">
        {label}
      </AppText>
      {children}
      <FieldError message={error} />
      {hint ? (
        <AppText variant="caption" tone="textSecondary" className="px-0.5">
          {hint}
        </AppText>
      ) : null}
    </View>
  );
}

export function FieldError({ message }: { message: string | undefined }) {
  useAnnouncement(message);

  if (!message) return null;
  return (
    <AppText role="alert" variant="caption" tone="danger" className="px-0.5">
      {message}
    </AppText>
  );
}
