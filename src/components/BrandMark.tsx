import type { ReactNode } from "react";
import Svg, { Circle, Path } from "react-native-svg";
import { CENTER_RADIUS, MARK_COLORS, PETAL_ANGLES, PETAL_PATH, RING_RADIUS } from "@/theme/mark";

export function BrandMark({ size }: { size: number }): ReactNode {
  return (
    <Svg width={size} height={size} viewBox="0 0 100 100" aria-hidden>
      {PETAL_ANGLES.map((angle) => (
        <Path
          key={angle}
          d={PETAL_PATH}
          fill={MARK_COLORS.petal}
          transform={`rotate(${angle} 50 50)`}
        />
      ))}
      <Circle cx={50} cy={50} r={RING_RADIUS} fill={MARK_COLORS.ring} />
      <Circle cx={50} cy={50} r={CENTER_RADIUS} fill={MARK_COLORS.center} />
    </Svg>
  );
}
