import type { Position } from '@garage/core/measures/geo';

// About 200 m. The border is drawn in straight strokes, one of which cuts through Sarpi.
const MARGIN_DEGREES = 0.002;

/** Gives the test of whether a position is in Georgia. The world's borders take 20 MiB, so they load on first use. */
export async function loadBorderCheck(): Promise<(position: Position) => boolean> {
  const { iso1A2Code } = await import('@rapideditor/country-coder');
  return ({ lat, lng }) =>
    [0, MARGIN_DEGREES, -MARGIN_DEGREES].some(
      (step) => iso1A2Code([lng, lat + step]) === 'GE' || iso1A2Code([lng + step, lat]) === 'GE',
    );
}
