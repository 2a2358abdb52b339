import type { ReactNode } from "react";
import { useWindowDimensions, View } from "react-native";
import Svg from "react-native-svg";

export const CANVAS_WIDTH = 360;

const COMPACT_WIDTH = 288;
const MIN_FULL_SIZE_WINDOW_HEIGHT = 760;

type IllustrationCanvasProps = {
  /** In the units of the view box, which is `CANVAS_WIDTH` wide. */
  height: number;
  /** SVG elements. */
  children: ReactNode;
  /** Views that are centred over the drawing. */
  overlay?: ReactNode;
};

/** A decorative drawing that scales down to the available width, and on a short screen. */
export function IllustrationCanvas({ height, children, overlay }: IllustrationCanvasProps) {
  const isCompact = useWindowDimensions().height < MIN_FULL_SIZE_WINDOW_HEIGHT;
  const maxWidth = isCompact ? COMPACT_WIDTH : CANVAS_WIDTH;

  return (
    <View aria-hidden className="w-full" style={{ maxWidth }}>
      <View className="items-center justify-center" style={{ aspectRatio: CANVAS_WIDTH / height }}>
        <Svg
          width="100%"
          height="100%"
          viewBox={`0 0 ${CANVAS_WIDTH} ${height}`}
          style={{ position: "absolute" }}
        >
          {children}
        </Svg>
        {overlay}
      </View>
    </View>
  );
}
