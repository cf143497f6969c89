import fc from 'fast-check';
import { expect, test } from 'vitest';
import { distanceUnitFor, haversineKm, KM_PER_UNIT, roundPosition } from '../../src';
import { SEEDED } from '../support';

const degrees = (limit: number) =>
  fc.integer({ min: -limit * 1000, max: limit * 1000 }).map((value) => value / 1000);
const point = fc.record({ lat: degrees(90), lng: degrees(180) });

test('distance is measured across the date line', () => {
  const user = { lat: -16.8, lng: 179.95 };
  const across = haversineKm(user, { lat: -16.8, lng: -179.95 });
  expect(across.toFixed(1)).toBe('10.6');
  expect((across / KM_PER_UNIT.mi).toFixed(1)).toBe('6.6');
  expect(haversineKm(user, { lat: -16.8, lng: 179.5 }).toFixed(1)).toBe('47.9');
});

test('distance is the same both ways, and no detour is shorter', () => {
  const isMetric = fc.property(point, point, point, (a, b, via) => {
    expect(haversineKm(a, a)).toBe(0);
    expect(haversineKm(a, b)).toBeCloseTo(haversineKm(b, a), 6);
    expect(haversineKm(a, b)).toBeLessThan(haversineKm(a, via) + haversineKm(via, b) + 0.001);
  });
  fc.assert(isMetric, SEEDED);
});

test('antipodes are half the world apart', () => {
  const isHalfway = fc.property(point, ({ lat, lng }) => {
    expect(haversineKm({ lat, lng }, { lat: -lat, lng: lng - 180 })).toBeCloseTo(20015.1, 1);
  });
  fc.assert(isHalfway, SEEDED);
});

test('only the US and Britain use miles', () => {
  expect(['US', 'GB', 'CA', null].map(distanceUnitFor)).toEqual(['mi', 'mi', 'km', 'km']);
});

test('a position is rounded to three decimals', () => {
  expect(roundPosition({ lat: 40.741895, lng: -73.989308 })).toEqual({ lat: 40.742, lng: -73.989 });
});
