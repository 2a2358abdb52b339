import { Path } from "react-native-svg";

// A leaf starts at the origin and points up. The other shapes are centred on the origin.
const SHAPE_PATHS = {
  leaf: "M0 0C-15-10-14-30 0-42C14-30 15-10 0 0Z",
  sparkle: "M0-10Q1.5-1.5 10 0Q1.5 1.5 0 10Q-1.5 1.5-10 0Q-1.5-1.5 0-10Z",
  cloud: "M-22 12A11 11 0 0 1-20-10A17 17 0 0 1 12-12A12.5 12.5 0 1 1 19 12Z",
  crescent: "M4-18A18 18 0 1 0 18 5A14.5 14.5 0 0 1 4-18Z",
};

type ShapeProps = {
  name: keyof typeof SHAPE_PATHS;
  x: number;
  y: number;
  fill: string;
  scale?: number;
  /** Clockwise, in degrees. */
  angle?: number;
};

export function Shape({ name, x, y, fill, scale = 1, angle = 0 }: ShapeProps) {
  return (
    <Path
      d={SHAPE_PATHS[name]}
      fill={fill}
      transform={`translate(${x} ${y}) rotate(${angle}) scale(${scale})`}
    />
  );
}
