import {StyleSheet, type FlexStyle} from 'react-native';

import type {Spot} from 'types/rally';

/** The edge of a drawn half court along which the net runs. */
export type NetEdge = 'top' | 'right' | 'bottom' | 'left';

type Direction = Pick<FlexStyle, 'flexDirection'>;

/** Lays children out from the net to the end line. */
export const FROM_NET: Record<NetEdge, Direction> = StyleSheet.create({
  top: {flexDirection: 'column'},
  right: {flexDirection: 'row-reverse'},
  bottom: {flexDirection: 'column-reverse'},
  left: {flexDirection: 'row'},
});

/** Lays children out from the defenders' left to their right. */
export const ALONG_NET: Record<NetEdge, Direction> = StyleSheet.create({
  top: {flexDirection: 'row'},
  right: {flexDirection: 'column'},
  bottom: {flexDirection: 'row-reverse'},
  left: {flexDirection: 'column-reverse'},
});

export const OPPOSITE_EDGE: Record<NetEdge, NetEdge> = {
  top: 'bottom',
  right: 'left',
  bottom: 'top',
  left: 'right',
};

/** Converts a stored spot to fractions of the drawn half's width and height. */
export function convertSpotToView({x, y}: Spot, netEdge: NetEdge): Spot {
  switch (netEdge) {
    case 'top':
      return {x, y};
    case 'right':
      return {x: 1 - y, y: x};
    case 'bottom':
      return {x: 1 - x, y: 1 - y};
    case 'left':
      return {x: y, y: 1 - x};
  }
}

/** Each conversion is a rotation, and the two quarter turns are each other's inverse. */
export function convertViewToSpot(point: Spot, netEdge: NetEdge): Spot {
  return convertSpotToView(
    point,
    netEdge === 'left' || netEdge === 'right'
      ? OPPOSITE_EDGE[netEdge]
      : netEdge,
  );
}
