import type { Position } from '@smart-lock/app-core';

/** Metres east and north of the house's doors. */
export interface Spot {
  x: number;
  y: number;
}

export const PLACES = {
  door: { x: 0, y: 0 },
  /** Inside any Sense radius of the usual size, but beyond Bluetooth. */
  street: { x: 40, y: -45 },
  /** Outside the largest Sense radius, even with the GPS adrift. */
  away: { x: 760, y: 130 },
} satisfies Record<string, Spot>;
export type Place = keyof typeof PLACES;

export const GPS = {
  good: { accuracyM: 8, offsetM: 0 },
  /** Indoors: too vague to calibrate with, or to prove an absence. */
  weak: { accuracyM: 120, offsetM: 0 },
  /** Sure of itself and wrong, as when a phone on the night stand trusts a moved Wi-Fi router. */
  drifting: { accuracyM: 30, offsetM: 400 },
};
export type GpsQuality = keyof typeof GPS;

const HOME: Position = { lat: 52.52, lng: 13.405 };
const METRES_PER_DEGREE = 111_195;
const METRES_PER_DEGREE_EAST = METRES_PER_DEGREE * Math.cos((HOME.lat * Math.PI) / 180);

export function positionOf({ x, y }: Spot): Position {
  return { lat: HOME.lat + y / METRES_PER_DEGREE, lng: HOME.lng + x / METRES_PER_DEGREE_EAST };
}

export function spotOf({ lat, lng }: Position): Spot {
  return { x: (lng - HOME.lng) * METRES_PER_DEGREE_EAST, y: (lat - HOME.lat) * METRES_PER_DEGREE };
}

export function distanceHome({ x, y }: Spot): number {
  return Math.hypot(x, y);
}

/** Beyond this the signal is below the -90 dBm that the app asks for. */
export const BLUETOOTH_RANGE_M = 25;

/** The log-distance model: -52 dBm at a metre, falling off as it does around a building. */
export function signalAt(spot: Spot): number {
  const fallPerDecade = (90 - 52) / Math.log10(BLUETOOTH_RANGE_M);
  return Math.round(-52 - fallPerDecade * Math.log10(Math.max(1, distanceHome(spot))));
}
