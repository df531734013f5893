import { CHART_MARGIN, CHART_SIZE, CHART_VIEW_BOX, drawChart } from "@tarim-agi/rules/chart";
import { TYPE_SCALE } from "@tarim-agi/rules/metrics";
import { StyleSheet, View } from "react-native";
import { Path, Svg } from "react-native-svg";

import { useLayout } from "#/hooks/useLayout";
import { useColors } from "#/theme/ThemeProvider";

import { HStack, VStack } from "./Stacks";
import Text from "./Text";

const CAPTION_HEIGHT = TYPE_SCALE.caption[1];

const STROKE = {
  fill: "none",
  strokeLinecap: "round",
  strokeLinejoin: "round",
  vectorEffect: "non-scaling-stroke",
};

function Caption(props) {
  return <Text variant="caption" tone="muted" {...props} />;
}

/**
 * A line over evenly spaced `points`, as `drawChart` takes them. `label` is what a screen reader
 * says in its place, and `ends` name its first and last point.
 */
export default function LineChart({ points, label, ends, formatTick = String, smallestStep, height = 160 }) {
  const colors = useColors();
  const { fontScale } = useLayout();
  const { ticks, grid, band, line, dots } = drawChart(points, { smallestStep });
  const plotHeight = height * fontScale;
  // Each tick's label is centred on its grid line.
  const inset =
    (plotHeight * CHART_MARGIN.y) / (CHART_SIZE + 2 * CHART_MARGIN.y) - (CAPTION_HEIGHT * fontScale) / 2;

  return (
    <HStack accessible role="img" aria-label={label} gap={4} style={styles.chart}>
      <View style={[styles.ticks, { height: plotHeight - 2 * inset, marginTop: inset }]}>
        {ticks.map((tick) => (
          <Caption key={tick}>{formatTick(tick)}</Caption>
        ))}
      </View>
      <VStack gap={2} fills>
        <Svg width="100%" height={plotHeight} viewBox={CHART_VIEW_BOX} preserveAspectRatio="none">
          <Path d={grid} {...STROKE} stroke={colors.line} strokeWidth={1} />
          <Path d={band} fill={colors.primary} fillOpacity={0.16} />
          <Path d={line} {...STROKE} stroke={colors.primary} strokeWidth={2.5} />
          <Path d={dots} {...STROKE} stroke={colors.primary} strokeWidth={8} />
        </Svg>
        <HStack wraps isSpread>
          {ends.map((end) => (
            <Caption key={end}>{end}</Caption>
          ))}
        </HStack>
      </VStack>
    </HStack>
  );
}

const styles = StyleSheet.create({
  chart: { alignItems: "flex-start" },
  ticks: { alignItems: "flex-end", justifyContent: "space-between" },
});
