import { type ClickActionProps, FlexWidget, SvgWidget } from "react-native-android-widget";
import { createSvg } from "./widgetSvg";

export const TOUCH_TARGET_SIZE = 48;

type WidgetButtonProps = {
  label: string;
  /** SVG elements. */
  shapes: string;
  clickProps: ClickActionProps;
  /** Whether the button shares its row's width equally with its siblings. */
  isFlexible: boolean;
};

export function WidgetButton({ label, shapes, clickProps, isFlexible }: WidgetButtonProps) {
  return (
    <FlexWidget
      {...clickProps}
      accessibilityLabel={label}
      style={{
        ...(isFlexible ? { flex: 1, width: 0 } : { width: TOUCH_TARGET_SIZE }),
        height: TOUCH_TARGET_SIZE,
        borderRadius: TOUCH_TARGET_SIZE / 2,
        alignItems: "center",
        justifyContent: "center",
      }}
    >
      <SvgWidget svg={createSvg(shapes)} style={{ width: 38, height: 38 }} />
    </FlexWidget>
  );
}
