import { MIN_PIN_LENGTH } from "@ringlet/domain/appLock/lockConfigSchema";
import ArrowRight from "lucide-react-native/icons/arrow-right";
import Delete from "lucide-react-native/icons/delete";
import { useTranslation } from "react-i18next";
import { ActivityIndicator, View } from "react-native";
import { useTheme } from "../../theme/ThemeScope";
import { AppText } from "../common/display/AppText";
import { Icon } from "../common/display/Icon";
import { PinKey } from "./PinKey";

const DIGIT_ROWS = ["123", "456", "789"];

type PinKeypadProps = {
  keySize: number;
  digitCount: number;
  isDisabled: boolean;
  /** Shows a spinner and ignores presses. */
  isBusy: boolean;
  onDigit(digit: string): void;
  onBackspace(): void;
  onSubmit(): void;
};

export function PinKeypad({
  keySize,
  digitCount,
  isDisabled,
  isBusy,
  onDigit,
  onBackspace,
  onSubmit,
}: PinKeypadProps) {
  const { t } = useTranslation("appLock");
  const { colors } = useTheme();
  const keyProps = { size: keySize, isBusy };

  function renderDigitKey(digit: string) {
    return (
      <PinKey
        key={digit}
        {...keyProps}
        variant="digit"
        label={digit}
        isDisabled={isDisabled}
        onPress={() => onDigit(digit)}
      >
        <AppText variant="display">{digit}</AppText>
      </PinKey>
    );
  }

  return (
    <View className="gap-3">
      {DIGIT_ROWS.map((digits) => (
        <View key={digits} className="flex-row gap-6">
          {[...digits].map(renderDigitKey)}
        </View>
      ))}
      <View className="flex-row gap-6">
        <PinKey
          {...keyProps}
          variant="plain"
          label={t("pin.backspace")}
          isDisabled={isDisabled || digitCount === 0}
          onPress={onBackspace}
        >
          <Icon icon={Delete} size={28} />
        </PinKey>
        {renderDigitKey("0")}
        <PinKey
          {...keyProps}
          variant="primary"
          label={t("pin.submit")}
          isDisabled={isDisabled || digitCount < MIN_PIN_LENGTH}
          onPress={onSubmit}
        >
          {isBusy ? (
            <ActivityIndicator aria-hidden color={colors.onAccent} />
          ) : (
            <Icon icon={ArrowRight} tone="onAccent" size={28} strokeWidth={2.5} />
          )}
        </PinKey>
      </View>
    </View>
  );
}
