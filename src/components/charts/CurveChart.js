import { StyleSheet, View } from "react-native";
import Svg, { Circle, Line, Path } from "react-native-svg";
import { colors, space } from "../../data/theme";
import { Text } from "../controls/Text";
import { useWidth } from "./useWidth";

const HEIGHT = 104;
const DOT = 5;
const ABOVE_AXIS = 12;

// Each corner becomes the control point of a curve between the middles of its two sides.
const smoothPath = (points) =>
  points
    .map(({ x, y }, index) => {
      const next = points[index + 1];
      if (index === 0) return `M${x} ${y}`;
      return next ? `Q${x} ${y} ${(x + next.x) / 2} ${(y + next.y) / 2}` : `L${x} ${y}`;
    })
    .join("");

/** A line through `points`, `{ x, y }` from 0 to 1, with a dot at its end. `start` and `end` are written under it. */
export const CurveChart = ({ points, label, start, end }) => {
  const [width, onLayout] = useWidth();
  const placed = points.map(({ x, y }) => ({
    x: DOT + x * (width - 2 * DOT),
    y: DOT + (1 - y) * (HEIGHT - DOT - ABOVE_AXIS),
  }));
  const last = placed.at(-1);
  const path = smoothPath(placed);
  return (
    <View accessible role="img" aria-label={label} onLayout={onLayout} style={styles.chart}>
      <Svg width={width} height={HEIGHT}>
        {last && (
          <>
            <Path d={`${path}V${HEIGHT}H${DOT}Z`} fill={colors.row} />
            <Path d={path} fill="none" stroke={colors.accent} strokeWidth={2.5} strokeLinecap="round" />
            <Circle cx={last.x} cy={last.y} r={DOT} fill={colors.accent} />
          </>
        )}
        <Line x1={DOT} x2={width - DOT} y1={HEIGHT - 0.5} y2={HEIGHT - 0.5} stroke={colors.border} />
      </Svg>
      <View style={styles.ends}>
        <Text variant="caption" muted>
          {start}
        </Text>
        <Text variant="caption" muted>
          {end}
        </Text>
      </View>
    </View>
  );
};

const styles = StyleSheet.create({
  chart: { gap: space.xs, overflow: "hidden" },
  ends: { flexDirection: "row", flexWrap: "wrap", justifyContent: "space-between", columnGap: space.md },
});
