import * as fc from 'fast-check';
import geographiclib from 'geographiclib-geodesic';
import { bearingBetween, distanceBetween, EARTH_RADIUS_M } from './geo.ts';

const { WGS84, Geodesic } = geographiclib.Geodesic;
const SPHERE = new Geodesic(EARTH_RADIUS_M, 0);

// Spread evenly: random doubles would crowd around zero.
const between = (min, max) => fc.noBias(fc.nat(1e9)).map((step) => min + ((max - min) * step) / 1e9);
const anywhere = fc.record({ lat: between(-89, 89), lng: between(-180, 180) });
const degreesApart = (a, b) => Math.abs(((a - b + 540) % 360) - 180);
const check = (...property) => fc.assert(fc.property(...property), { seed: 1, numRuns: 1000 });

function expectAgreement(earth, from, to, { share, degrees }) {
  const { s12, azi1 } = earth.Inverse(from.lat, from.lng, to.lat, to.lng);
  expect(Math.abs(distanceBetween(from, to) - s12)).toBeLessThanOrEqual(s12 * share);
  expect(degreesApart(bearingBetween(from, to), azi1)).toBeLessThan(degrees);
}

const FLATTENING = { share: 0.006, degrees: 0.25 };

test('on the same sphere, distance and bearing are those of GeographicLib between any two points', () => {
  check(anywhere, anywhere, (from, to) => expectAgreement(SPHERE, from, to, { share: 1e-9, degrees: 1e-6 }));
});

test('from a metre to 1,000 km, they are within 0.6% and a quarter of a degree of the real Earth', () => {
  check(anywhere, between(0, 360), between(0, 6), (from, azimuth, magnitude) => {
    const { lat2, lon2 } = WGS84.Direct(from.lat, from.lng, azimuth, 10 ** magnitude);
    expectAgreement(WGS84, from, { lat: lat2, lng: lon2 }, FLATTENING);
  });
});

test('a walk across the date line takes the short way, in both directions', () => {
  const step = between(0.00001, 0.01);
  check(between(-80, 80), between(-0.01, 0.01), step, step, (lat, north, before, beyond) => {
    const west = { lat, lng: 180 - before };
    const east = { lat: lat + north, lng: beyond - 180 };
    expectAgreement(WGS84, west, east, FLATTENING);
    expectAgreement(WGS84, east, west, FLATTENING);
  });
});

test('a point is no distance from itself, and half the globe from its antipode', () => {
  const tbilisi = { lat: 41.7151, lng: 44.7871 };
  expect(distanceBetween(tbilisi, tbilisi)).toBe(0);
  expect(distanceBetween(tbilisi, { lat: -41.7151, lng: -135.2129 })).toBeCloseTo(Math.PI * EARTH_RADIUS_M, 0);
});
