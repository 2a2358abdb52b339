import ChevronDown from "lucide-react-native/icons/chevron-down";
import ChevronUp from "lucide-react-native/icons/chevron-up";
import { Pressable } from "react-native";
import { AppText } from "../display/AppText";
import { Icon } from "../display/Icon";

type DisclosureHeadingProps = {
  title: string;
  isExpanded: boolean;
  onChange(isExpanded: boolean): void;
};

/** The heading of a section that can be collapsed, such as "Archived (2)". */
export function DisclosureHeading({ title, isExpanded, onChange }: DisclosureHeadingProps) {
  return (
    <Pressable
      role="button"
      aria-label={title}
      aria-expanded={isExpanded}
      onPress={() => onChange(!isExpanded)}
      className="min-h-12 flex-row items-center justify-between gap-3 rounded-card bg-muted px-4 py-2 active:opacity-70"
    >
      <AppText variant="control" className="flex-1">
        {title}
      </AppText>
      <Icon icon={isExpanded ? ChevronUp : ChevronDown} tone="textSecondary" />
    </Pressable>
  );
}
