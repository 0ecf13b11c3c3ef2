import type { Position } from './ports';

const METRES_PER_DEGREE = 111_195;
const radians = (degrees: number): number => (degrees * Math.PI) / 180;

/** The great-circle distance. */
export function distanceM(a: Position, b: Position): number {
  const haversine =
    Math.sin(radians(b.lat - a.lat) / 2) ** 2 +
    Math.cos(radians(a.lat)) * Math.cos(radians(b.lat)) * Math.sin(radians(b.lng - a.lng) / 2) ** 2;
  return (METRES_PER_DEGREE * 360 * Math.asin(Math.min(1, Math.sqrt(haversine)))) / Math.PI;
}

/** A position nearby. Good for a few kilometres. */
export function offsetBy(from: Position, eastM: number, northM = 0): Position {
  return {
    lat: from.lat + northM / METRES_PER_DEGREE,
    lng: from.lng + eastM / (METRES_PER_DEGREE * Math.cos(radians(from.lat))),
  };
}
