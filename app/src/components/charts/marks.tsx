import { Circle, G, Path, Rect } from 'react-native-svg';
import { useTheme, type Tone } from '../../theme';
import { curveThrough, runsOf, type Scale } from './scale';

export interface Series {
  name: string;
  tone: Tone;
  values: (number | null)[];
  /** The same values in words. */
  texts: string[];
}

interface MarksProps {
  series: Series[];
  scale: Scale;
  baseline: number;
}

/** The first series is filled underneath. Any other is a dashed line behind it. */
export function Lines({ series, scale, baseline }: MarksProps) {
  const { tones, colors } = useTheme();
  return series
    .flatMap(({ name, tone, values }, index) =>
      runsOf(values, scale).map((run) => {
        const stroke = tones[tone].accent;
        const curve = curveThrough(run);
        return (
          <G key={`${name} ${run[0]?.slot}`}>
            {index === 0 && (
              <Path d={`${curve}V${scale.y(baseline)}H${run[0]?.x}Z`} fill={stroke} fillOpacity={0.14} />
            )}
            <Path
              d={curve}
              fill="none"
              stroke={stroke}
              strokeWidth={index ? 1.5 : 2.5}
              strokeDasharray={index ? '4 4' : undefined}
            />
            {run.map(({ slot, x, y }) => (
              <Circle
                key={slot}
                cx={x}
                cy={y}
                r={index ? 1.5 : 3.5}
                fill={colors.card}
                stroke={stroke}
                strokeWidth={2}
              />
            ))}
          </G>
        );
      }),
    )
    .reverse();
}

/** Side by side in each slot. The first series is solid and any other hollow, so that colour is not all. */
export function Bars({ series, scale, baseline }: MarksProps) {
  const { tones } = useTheme();
  const step = Math.min(23, (0.8 * scale.slotWidth) / series.length);
  return series.flatMap(({ name, tone, values }, index) =>
    values.map(
      (value, slot) =>
        !!value && (
          <Rect
            key={`${name} ${slot}`}
            x={scale.x(slot) + (index - series.length / 2) * step + 0.1 * step}
            y={scale.y(value)}
            width={0.8 * step}
            height={scale.y(baseline) - scale.y(value)}
            rx={4}
            fill={tones[tone].accent}
            fillOpacity={index ? 0.15 : 1}
            stroke={tones[tone].accent}
          />
        ),
    ),
  );
}
