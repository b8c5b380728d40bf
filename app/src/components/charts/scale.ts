/** Each value stands in the middle of an equal share of the plot's width. */
export interface Scale {
  slotWidth: number;
  x(slot: number): number;
  y(value: number): number;
}

// Room for a dot or a label on the top and bottom lines.
const INSET = 8;

export const scaleOf = (
  width: number,
  height: number,
  slots: number,
  [low, high]: [number, number],
): Scale => ({
  slotWidth: width / slots,
  x: (slot) => ((slot + 0.5) * width) / slots,
  y: (value) => INSET + ((high - value) / (high - low)) * (height - 2 * INSET),
});

export interface Point {
  slot: number;
  x: number;
  y: number;
}

/** Unbroken runs of points. A null is a gap in the line, not a zero. */
export function runsOf(values: readonly (number | null)[], { x, y }: Scale): Point[][] {
  const runs: Point[][] = [[]];
  values.forEach((value, slot) =>
    value === null ? runs.push([]) : runs.at(-1)?.push({ slot, x: x(slot), y: y(value) }),
  );
  return runs.filter((run) => run.length);
}

/** Level at each point, so that the curve never overshoots a value. */
export const curveThrough = (run: readonly Point[]): string =>
  run
    .map(({ x, y }, index) => {
      const last = run[index - 1];
      return last ? `C${(last.x + x) / 2} ${last.y} ${(last.x + x) / 2} ${y} ${x} ${y}` : `M${x} ${y}`;
    })
    .join('');

/** The least round figure at or above `value` whose half is round too. */
export function roundCeiling(value: number): number {
  const unit = 10 ** Math.floor(Math.log10(Math.max(value, 1000)));
  return unit * ([1, 1.2, 1.6, 2, 3, 4, 5, 6, 8].find((step) => step * unit >= value) ?? 10);
}
