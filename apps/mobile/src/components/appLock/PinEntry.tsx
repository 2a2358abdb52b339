import { useTranslation } from "react-i18next";
import { ScrollView, useWindowDimensions, View } from "react-native";
import { useIsLargeText } from "../../hooks/useIsLargeText";
import type { Action } from "../common/controls/Button";
import { TextButton } from "../common/controls/TextButton";
import { AppText } from "../common/display/AppText";
import { useAnnouncement } from "../common/display/useAnnouncement";
import { LockMark } from "./LockMark";
import { PinDots } from "./PinDots";
import { PinKeypad } from "./PinKeypad";
import { type SubmitPin, usePinEntry } from "./usePinEntry";

/** Below this window height the mark is left out and the keys are smaller. */
const COMPACT_HEIGHT = 780;

type PinEntryProps = { title: string; message: string; action?: Action; onSubmit: SubmitPin };

export function PinEntry({ title, message, action, onSubmit }: PinEntryProps) {
  const { t } = useTranslation("appLock");
  const { errorMessage, isLockedOut, lockoutSeconds, ...entry } = usePinEntry(onSubmit);
  const { height } = useWindowDimensions();
  const isCompact = useIsLargeText() || height < COMPACT_HEIGHT;
  useAnnouncement(title);
  useAnnouncement(errorMessage ?? undefined);

  return (
    <ScrollView
      alwaysBounceVertical={false}
      contentContainerClassName="grow items-center px-4 pb-3"
    >
      <View className="max-w-80 grow items-center justify-center gap-1 py-3">
        {!isCompact && (
          <View className="mb-4">
            <LockMark size={72} />
          </View>
        )}
        <AppText role="heading" variant="title" className="text-center">
          {title}
        </AppText>
        <AppText
          role={errorMessage ? "alert" : undefined}
          tone={errorMessage ? "danger" : "textSecondary"}
          className="min-h-11 text-center"
        >
          {errorMessage ?? message}
        </AppText>
        <View className={`justify-center ${isCompact ? "min-h-8" : "min-h-12"}`}>
          {isLockedOut ? (
            <AppText role="timer" variant="label" className="text-center">
              {t("pin.countdown", { count: lockoutSeconds })}
            </AppText>
          ) : (
            <PinDots digitCount={entry.digitCount} hasError={errorMessage !== null} />
          )}
        </View>
      </View>
      <PinKeypad
        keySize={isCompact ? 64 : 76}
        digitCount={entry.digitCount}
        isDisabled={isLockedOut}
        isBusy={entry.isBusy}
        onDigit={entry.handleDigit}
        onBackspace={entry.handleBackspace}
        onSubmit={entry.handleSubmit}
      />
      <View className="mt-3">{action && <TextButton {...action} />}</View>
    </ScrollView>
  );
}
