import type {Spot} from 'types/rally';
import {
  convertViewToSpot,
  type NetEdge,
} from 'components/CourtGrid/orientation';

/** The out-of-bounds band on the three sides away from the net, as a fraction of the view. */
const OUT_BAND = 0.13;

export type CourtInsets = Record<NetEdge, number>;

export function getCourtInsets(netEdge: NetEdge): CourtInsets {
  return {
    top: OUT_BAND,
    right: OUT_BAND,
    bottom: OUT_BAND,
    left: OUT_BAND,
    [netEdge]: 0,
  };
}

export function convertToPercentage(fraction: number): `${number}%` {
  return `${fraction * 100}%`;
}

function roundCoordinate(coordinate: number): number {
  // Adding 0 turns -0 into 0, which JSON would otherwise change on the way to the database.
  return Math.round(coordinate * 1000) / 1000 + 0;
}

/** `point` is a tap position in fractions of the whole view. */
export function convertTapToSpot(point: Spot, netEdge: NetEdge): Spot {
  const {top, right, bottom, left} = getCourtInsets(netEdge);
  const {x, y} = convertViewToSpot(
    {
      x: (point.x - left) / (1 - left - right),
      y: (point.y - top) / (1 - top - bottom),
    },
    netEdge,
  );
  return {x: roundCoordinate(x), y: roundCoordinate(Math.max(0, y))};
}
