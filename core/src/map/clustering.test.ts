import * as fc from 'fast-check';
import { gridOver, MARKER_SPACING, spacedOut } from './clustering.ts';
import { project, worldSize } from './mercator.ts';

const between = (min, max) => fc.double({ min, max, noNaN: true });
const total = (tallies) => tallies.reduce((sum, { count }) => sum + count, 0);

test('clustering loses nothing, and leaves no two markers touching', () => {
  const tally = fc.record({
    id: fc.constant(null),
    kind: fc.constantFrom('fuel', 'event'),
    count: fc.integer({ min: 1, max: 50 }),
    lat: between(41.6, 41.8),
    lng: between(44.7, 44.9),
  });
  const property = fc.property(fc.array(tally, { maxLength: 60, size: 'max' }), between(8, 14), (tallies, zoom) => {
    const spaced = spacedOut(tallies, zoom);
    const points = spaced.map(project);
    const gaps = points.flatMap((a, index) => points.slice(0, index).map((b) => Math.hypot(a.x - b.x, a.y - b.y)));
    expect(total(spaced)).toBe(total(tallies));
    expect(Math.min(...gaps) * worldSize(zoom)).toBeGreaterThanOrEqual(MARKER_SPACING);
  });
  fc.assert(property, { seed: 6 });
});

test('asking for the whole world at street zoom gets few, large cells', () => {
  const { first, last } = gridOver([-180, -90, 180, 90], 22);
  expect((last.x - first.x + 1) * (last.y - first.y + 1)).toBeLessThan(1300);
});
