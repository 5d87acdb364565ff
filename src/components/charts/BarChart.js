import { useState } from "react";
import { StyleSheet, View } from "react-native";
import Svg, { Rect } from "react-native-svg";
import { colors, space } from "../../data/theme";
import { Text } from "../controls/Text";
import { textScale } from "../controls/textScale";
import { useWidth } from "./useWidth";

const HEIGHT = 112;
const STUB = 3;
const WIDEST_BAR = 40;
const LABEL_WIDTH = 28 * textScale;

/**
 * `bars` is `[{ key, label, name, value, text }]`: `label` stands under a bar, and `name` and `text` spell it out.
 * The bar under the finger is spelled out above the chart; until then it is the one at `focus`, by default the last.
 */
export const BarChart = ({ bars, label, focus = bars.length - 1 }) => {
  const [width, onLayout] = useWidth();
  const [touchedKey, setTouchedKey] = useState(null);
  if (bars.length === 0) return null;

  const shown = bars.find(({ key }) => key === touchedKey) ?? bars[focus];
  const slot = width / bars.length;
  const barWidth = Math.min(WIDEST_BAR, slot * 0.72);
  const highest = Math.max(1, ...bars.map(({ value }) => value));
  const labelEvery = Math.ceil(LABEL_WIDTH / slot);
  const touch = ({ nativeEvent }) => setTouchedKey(bars[Math.floor(nativeEvent.locationX / slot)]?.key ?? shown.key);

  return (
    <View
      accessible
      role="img"
      aria-label={[label, ...bars.map(({ name, text }) => `${name}: ${text}`)].join(". ")}
      style={styles.chart}
    >
      <View style={styles.reading}>
        <Text variant="small" muted>
          {shown.name}
        </Text>
        <Text variant="smallStrong">{shown.text}</Text>
      </View>
      <View onLayout={onLayout} onStartShouldSetResponder={() => true} onResponderGrant={touch} onResponderMove={touch}>
        <View style={styles.drawing}>
          <Svg width={width} height={HEIGHT}>
            {bars.map((bar, index) => {
              const height = bar.value > 0 ? STUB * 2 + (bar.value / highest) * (HEIGHT - STUB * 2) : STUB;
              const fill = bar === shown ? colors.accent : bar.value > 0 ? colors.blush : colors.idle;
              const x = index * slot + (slot - barWidth) / 2;
              return (
                <Rect
                  key={bar.key}
                  x={x}
                  y={HEIGHT - height}
                  width={barWidth}
                  height={height}
                  rx={Math.min(6, height / 2)}
                  fill={fill}
                />
              );
            })}
          </Svg>
        </View>
      </View>
      <View style={styles.labels}>
        {bars
          .filter((_, index) => index % labelEvery === 0)
          .map((bar) => (
            <Text
              key={bar.key}
              variant="caption"
              muted
              centered={labelEvery === 1}
              numberOfLines={1}
              style={{ width: slot * labelEvery, flexShrink: 0 }}
            >
              {bar.label}
            </Text>
          ))}
      </View>
    </View>
  );
};

const styles = StyleSheet.create({
  chart: { gap: space.xs },
  reading: {
    flexDirection: "row",
    flexWrap: "wrap",
    justifyContent: "space-between",
    columnGap: space.md,
    paddingBottom: space.xs,
  },
  // Touches must land on the view around it, whose left edge they are measured from.
  drawing: { pointerEvents: "none", overflow: "hidden" },
  labels: { flexDirection: "row", overflow: "hidden" },
});
