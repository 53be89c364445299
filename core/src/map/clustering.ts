import { PIN_KINDS } from '../pins/contracts.ts';
import type { Cluster } from './contracts.ts';
import { project, worldSize, type Bounds, type Point } from './mercator.ts';

/** A block of cells, where the world is 2 ** level cells across. */
export interface Grid {
  level: number;
  first: Point;
  last: Point;
}

/** A cluster in the making. One that holds a single spot has its id. */
export type Tally = Cluster & { id: string | null };

// Makes a cell 64 points wide at a whole zoom.
const LEVELS_PAST_ZOOM = 3;
const MOST_CELLS_ACROSS = 32;
const TOWN_ZOOMS = { from: 11, until: 16 };

/** The least distance between two markers on screen, in points. */
export const MARKER_SPACING = 48;

/** The cells over an area, and one more all round. An area too large for the zoom gets larger cells. */
export function gridOver([west, south, east, north]: Bounds, zoom: number): Grid {
  const [from, to] = [project({ lat: north, lng: west }), project({ lat: south, lng: east })];
  const span = Math.max(to.x - from.x, to.y - from.y, 0);
  const level = Math.floor(Math.min(zoom + LEVELS_PAST_ZOOM, Math.log2(MOST_CELLS_ACROSS / span)));
  const cellOf = ({ x, y }: Point, step: number): Point => ({
    x: Math.floor(x * 2 ** level) + step,
    y: Math.floor(y * 2 ** level) + step,
  });
  return { level, first: cellOf(from, -1), last: cellOf(to, 1) };
}

function joined(a: Tally, b: Tally): Tally {
  const count = a.count + b.count;
  return {
    id: null,
    kind: a.kind === b.kind ? a.kind : null,
    count,
    lat: a.lat + ((b.lat - a.lat) * b.count) / count,
    lng: a.lng + ((b.lng - a.lng) * b.count) / count,
  };
}

/** Joins tallies until no two would touch on screen. */
export function spacedOut(tallies: Tally[], zoom: number): Tally[] {
  const reach = MARKER_SPACING / worldSize(zoom);
  const waiting = [...tallies].sort((a, b) => a.count - b.count || a.lat - b.lat || a.lng - b.lng);
  const placed: (Point & { tally: Tally })[] = [];
  for (let tally = waiting.pop(); tally; tally = waiting.pop()) {
    const { x, y } = project(tally);
    const index = placed.findIndex((other) => (other.x - x) ** 2 + (other.y - y) ** 2 < reach ** 2);
    const [neighbour] = index < 0 ? [] : placed.splice(index, 1);
    // Joining moves the middle, perhaps within reach of a third.
    if (neighbour) waiting.push(joined(neighbour.tally, tally));
    else placed.push({ x, y, tally });
  }
  return placed.map(({ tally }) => tally);
}

/** Over a town, what drivers have posted stands apart from providers, whose numbers would swallow it. */
export function markersOf(tallies: Tally[], zoom: number): Tally[] {
  const isTownInView = zoom >= TOWN_ZOOMS.from && zoom < TOWN_ZOOMS.until;
  const standsApart = ({ kind }: Tally): boolean => isTownInView && PIN_KINDS.some((pinKind) => pinKind === kind);
  return [tallies.filter((tally) => !standsApart(tally)), tallies.filter(standsApart)].flatMap((group) =>
    spacedOut(group, zoom),
  );
}
