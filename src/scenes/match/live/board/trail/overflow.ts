/** The number of earliest touches that the first slot stands for, or 0 when every touch has a slot. */
export function countHiddenTouches(
  touchCount: number,
  slotCount: number,
): number {
  return touchCount > slotCount ? touchCount - slotCount + 1 : 0;
}
