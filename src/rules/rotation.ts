export const LINEUP_SIZE = 6;
export const ROTATIONS = [1, 2, 3, 4, 5, 6] as const;
export const SERVING_ZONE = 1;
/** Both rows run left to right, facing the net. */
export const FRONT_ROW_ZONES = [4, 3, 2] as const;
export const BACK_ROW_ZONES = [5, 6, 1] as const;

export function getNextRotation(rotation: number): number {
  return (rotation % LINEUP_SIZE) + 1;
}

export function getSlotInZone(rotation: number, zone: number): number {
  return (rotation + zone - 2) % LINEUP_SIZE;
}

export function getZoneOfSlot(rotation: number, slot: number): number {
  return ((slot - rotation + 1 + LINEUP_SIZE) % LINEUP_SIZE) + 1;
}

export function isFrontRowZone(zone: number): boolean {
  return zone >= 2 && zone <= 4;
}

export function getPlayerInZone(
  lineup: readonly string[],
  rotation: number,
  zone: number,
): string {
  const playerId = lineup[getSlotInZone(rotation, zone)];
  if (playerId === undefined) {
    throw new RangeError(
      `No player for rotation=${rotation}, zone=${zone}, lineup.length=${lineup.length}`,
    );
  }
  return playerId;
}

/** With two setters on court, the one in the back row runs the offense. */
const SETTER_SEARCH_ZONES = [...BACK_ROW_ZONES, ...FRONT_ROW_ZONES];

export function findSetterZone(
  lineup: readonly string[],
  rotation: number,
  setterIds: readonly string[],
): number | null {
  return (
    SETTER_SEARCH_ZONES.find(zone =>
      setterIds.includes(getPlayerInZone(lineup, rotation, zone)),
    ) ?? null
  );
}
