import { clamp } from 'es-toolkit';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Line, Rect } from 'react-native-svg';
import { Text } from '..';
import { useTheme } from '../../theme';
import { scaleOf, type Scale } from './scale';

const HEIGHT = 150;
const AXIS_WIDTH = 44;
const LABEL_WIDTH = 64;
const LABEL_HEIGHT = 18;
/** How far the last label may extend past the plot, into the card's padding. */
const MAX_LABEL_OVERFLOW = 14;

export interface PlotProps {
  /** What the chart shows, in words. */
  label: string;
  /** One for each slot. An empty one is not drawn. */
  xLabels: string[];
  yRange: [number, number];
  yLabel: (value: number) => string;
  chosen: number;
  onChoose: (slot: number) => void;
  children: (scale: Scale) => ReactNode;
}

/** Axes and gridlines round a drawing. The whole plot is one target, and a tap chooses the slot under it. */
export function Plot({ label, xLabels, yRange, yLabel, chosen, onChoose, children }: PlotProps) {
  const { colors, tones, radius } = useTheme();
  const [width, setWidth] = useState(0);
  const scale = scaleOf(width, HEIGHT, xLabels.length, yRange);
  const [low, high] = yRange;
  const ticks = [low, (low + high) / 2, high];
  const getLabelLeft = (slot: number) =>
    AXIS_WIDTH + Math.min(scale.x(slot) - LABEL_WIDTH / 2, width + MAX_LABEL_OVERFLOW - LABEL_WIDTH);
  const axisText = {
    variant: 'small',
    color: 'muted',
    numberOfLines: 1,
    maxFontSizeMultiplier: 1.1,
  } as const;
  return (
    <View accessible role="img" aria-label={label} style={styles.frame}>
      <View
        style={{ height: HEIGHT, backgroundColor: colors.sunken, borderRadius: radius.sm }}
        onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
        onStartShouldSetResponder={() => true}
        onResponderRelease={({ nativeEvent }) =>
          onChoose(clamp(Math.floor(nativeEvent.locationX / scale.slotWidth), 0, xLabels.length - 1))
        }
      >
        <View style={styles.drawing}>
          <Svg width={width} height={HEIGHT}>
            <Rect
              x={chosen * scale.slotWidth}
              width={scale.slotWidth}
              height={HEIGHT}
              rx={radius.sm}
              fill={tones.primary.tint}
            />
            {ticks.map((tick) => (
              <Line
                key={tick}
                x2={width}
                y1={scale.y(tick)}
                y2={scale.y(tick)}
                stroke={colors.outline}
                strokeDasharray="2 4"
              />
            ))}
            {children(scale)}
          </Svg>
        </View>
      </View>
      {ticks.map((tick) => (
        <Text
          key={tick}
          {...axisText}
          align="right"
          style={[styles.yLabel, { top: scale.y(tick) - LABEL_HEIGHT / 2 }]}
        >
          {yLabel(tick)}
        </Text>
      ))}
      {xLabels.map(
        (text, slot) =>
          !!text && (
            <Text
              key={slot}
              {...axisText}
              align="center"
              style={[styles.xLabel, { left: getLabelLeft(slot) }]}
            >
              {text}
            </Text>
          ),
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { paddingLeft: AXIS_WIDTH, paddingBottom: LABEL_HEIGHT + 4 },
  drawing: { position: 'absolute', pointerEvents: 'none' },
  yLabel: { position: 'absolute', left: -8, width: AXIS_WIDTH + 2, lineHeight: LABEL_HEIGHT },
  xLabel: { position: 'absolute', bottom: 0, width: LABEL_WIDTH, lineHeight: LABEL_HEIGHT },
});
