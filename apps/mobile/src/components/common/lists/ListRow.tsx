import type { Hue } from "@ringlet/domain/appearance/appearanceSchema";
import type { LucideIcon } from "lucide-react-native";
import ChevronRight from "lucide-react-native/icons/chevron-right";
import type { ReactNode } from "react";
import { Pressable, View } from "react-native";
import { useIsLargeText } from "../../../hooks/useIsLargeText";
import type { ColorToken } from "../../../theme/theme";
import { AppText } from "../display/AppText";
import { Icon } from "../display/Icon";
import { IconTile } from "../display/IconTile";

export type RowContentProps = {
  title: string;
  subtitle?: string;
  icon?: LucideIcon;
  hue?: Hue;
  titleTone?: ColorToken;
  titleTestId?: string;
  /** Shown under the subtitle, such as a `ProgressBar`. */
  children?: ReactNode;
};

export function getRowLabel({ title, subtitle }: RowContentProps): string {
  return subtitle ? `${title}, ${subtitle}` : title;
}

/** The icon and text of a `flex-row` view. With large text the icon gives its width to the text. */
export function RowContent({
  title,
  subtitle,
  icon,
  hue = "amber",
  titleTone,
  titleTestId,
  children,
}: RowContentProps) {
  const isLargeText = useIsLargeText();

  return (
    <>
      {icon && !isLargeText && <IconTile icon={icon} hue={hue} />}
      <View className={`flex-1 justify-center py-2.5 ${icon ? "min-h-16" : "min-h-14"}`}>
        <AppText testID={titleTestId} variant="label" tone={titleTone}>
          {title}
        </AppText>
        {subtitle ? (
          <AppText variant="caption" tone="textSecondary">
            {subtitle}
          </AppText>
        ) : null}
        {children ? <View className="mt-1.5 mb-1">{children}</View> : null}
      </View>
    </>
  );
}

type ListRowProps = RowContentProps & {
  onPress?(): void;
  /** A control outside the pressable area. Without it, a pressable row shows a chevron. */
  trailing?: ReactNode;
};

export function ListRow({ onPress, trailing, ...content }: ListRowProps) {
  const className = "flex-1 flex-row items-center gap-3 pr-1 pl-3.5";

  return (
    <View className="flex-row items-center pr-2">
      {onPress ? (
        <Pressable
          role="button"
          aria-label={getRowLabel(content)}
          onPress={() => onPress()}
          className={`${className} active:opacity-70`}
        >
          <RowContent {...content} />
          {!trailing && <Icon icon={ChevronRight} tone="outline" />}
        </Pressable>
      ) : (
        <View accessible className={className}>
          <RowContent {...content} />
        </View>
      )}
      {trailing}
    </View>
  );
}
