import Check from "lucide-react-native/icons/check";
import { Pressable, View } from "react-native";
import { Icon } from "../display/Icon";
import { getRowLabel, RowContent, type RowContentProps } from "./ListRow";

type SwitchRowProps = RowContentProps & { isOn: boolean; onChange(isOn: boolean): void };

/** The whole row is the touch target, and the on state shows a check as well as colour. */
export function SwitchRow({ isOn, onChange, ...content }: SwitchRowProps) {
  return (
    <Pressable
      role="switch"
      aria-label={getRowLabel(content)}
      aria-checked={isOn}
      onPress={() => onChange(!isOn)}
      className="flex-row items-center gap-3 px-3.5 active:opacity-70"
    >
      <RowContent {...content} />
      <View
        className={`h-8 w-[52px] justify-center rounded-full border-2 px-0.5 ${isOn ? "items-end border-accent bg-accent" : "items-start border-outline bg-muted"}`}
      >
        <View
          className={`items-center justify-center rounded-full ${isOn ? "h-6 w-6 bg-surface" : "ml-0.5 h-5 w-5 bg-outline"}`}
        >
          {isOn && <Icon icon={Check} size={14} strokeWidth={3} />}
        </View>
      </View>
    </Pressable>
  );
}
