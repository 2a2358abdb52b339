import Search from "lucide-react-native/icons/search";
import X from "lucide-react-native/icons/x";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { useIsLargeText } from "../../hooks/useIsLargeText";
import { IconButton } from "../common/controls/IconButton";
import { Icon } from "../common/display/Icon";
import { AppTextInput } from "../common/forms/AppTextInput";

type SearchFieldProps = { value: string; onChange(value: string): void };

export function SearchField({ value, onChange }: SearchFieldProps) {
  const { t } = useTranslation("ideas");
  const isLargeText = useIsLargeText();
  const hasText = value !== "";

  return (
    <View className="mx-4 mb-1 justify-center">
      <AppTextInput
        aria-label={t("search.label")}
        placeholder={t(isLargeText ? "search.label" : "search.placeholder")}
        value={value}
        onChangeText={onChange}
        autoCorrect={false}
        enterKeyHint="search"
        className={`min-h-12 rounded-control border border-outline bg-surface pl-11 ${hasText ? "pr-12" : "pr-3"}`}
      />
      <View className="pointer-events-none absolute left-4">
        <Icon icon={Search} tone="textSecondary" />
      </View>
      {hasText && (
        <View className="absolute right-0">
          <IconButton
            variant="plain"
            icon={X}
            label={t("search.clear")}
            onPress={() => onChange("")}
          />
        </View>
      )}
    </View>
  );
}
