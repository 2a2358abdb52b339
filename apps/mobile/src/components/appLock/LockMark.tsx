import Lock from "lucide-react-native/icons/lock";
import { View } from "react-native";
import { Icon } from "../common/display/Icon";
import { RingMark } from "../common/display/RingMark";

/** Ringlet's mark with a padlock badge. */
export function LockMark({ size }: { size: number }) {
  const badgeSize = Math.round(size * 0.46);

  return (
    <View>
      <RingMark size={size} />
      <View
        className="absolute -right-1.5 -bottom-1.5 items-center justify-center rounded-full border-[3px] border-background bg-primary"
        style={{ width: badgeSize, height: badgeSize }}
      >
        <Icon icon={Lock} tone="background" size={badgeSize * 0.44} strokeWidth={2.5} />
      </View>
    </View>
  );
}
