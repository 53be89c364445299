import { project, worldSize, type Point } from '@garage/core/map/mercator';
import type { Position } from '@garage/core/measures/geo';
import type { Language } from '@garage/core/measures/languages';
import type { Place, PlaceKind } from './gazetteer';
import { PLACE_KINDS } from './placeKinds';
import type { Viewport } from './types';

type Offset = [x: number, y: number];
type Box = Point & { width: number; height: number };

interface Label extends Position {
  id: string;
  name: string;
  kind: PlaceKind;
  offset: Offset;
}

const MARKER = { width: 36, height: 34 };
const LETTER_WIDTH_EM = 0.62;

const overlap = (a: Box, b: Box): boolean =>
  Math.abs(a.x - b.x) < (a.width + b.width) / 2 && Math.abs(a.y - b.y) < (a.height + b.height) / 2;

/** Under a town's dot or over it, and failing that, clear of a marker that stands on it. */
const offsetsFor = (width: number): Offset[] => [
  [0, 13],
  [0, -13],
  [0, 29],
  [0, -29],
  [width / 2 + 22, 0],
  [-width / 2 - 22, 0],
  [0, 40],
];

/**
 * The place names that fit in view without covering a marker or each other. They are views of our own, because on a
 * phone MapLibre draws no text without a glyph server.
 */
export function labelsInView(
  places: Place[],
  { zoom, bounds: [west, south, east, north] }: Viewport,
  markers: Position[],
  language: Language,
): Label[] {
  function onScreen(position: Position): Point {
    const { x, y } = project(position);
    return { x: x * worldSize(zoom), y: y * worldSize(zoom) };
  }
  const [first, last] = [onScreen({ lat: north, lng: west }), onScreen({ lat: south, lng: east })];
  const taken: Box[] = markers.map((marker) => ({ ...onScreen(marker), ...MARKER }));
  const isFree = (box: Box): boolean =>
    box.x - box.width / 2 > first.x &&
    box.x + box.width / 2 < last.x &&
    box.y > first.y &&
    box.y < last.y &&
    !taken.some((other) => overlap(box, other));

  return places.flatMap(({ names, kind, lat, lng }, index): Label[] => {
    const { from, until, fontSize } = PLACE_KINDS[kind];
    if (zoom < from || zoom >= until) return [];
    const name = names[language];
    const { x, y } = onScreen({ lat, lng });
    const width = name.length * fontSize * LETTER_WIDTH_EM + 4;
    const boxAt = ([right, down]: Offset): Box => ({ x: x + right, y: y + down, width, height: fontSize + 4 });
    const offset = offsetsFor(width).find((candidate) => isFree(boxAt(candidate)));
    if (!offset) return [];
    taken.push(boxAt(offset));
    return [{ id: `place ${index}`, name, kind, lat, lng, offset }];
  });
}
