export const POSITIONS = ['S', 'OH', 'MB', 'OPP', 'L', 'DS'] as const;
export type Position = (typeof POSITIONS)[number];

export interface Player {
  id: string;
  seasonId: string;
  /** 0–99, unique within the season. */
  number: number;
  /** `number` as typed, such as "07". */
  jersey: string;
  /** Empty for a guest known by number alone. */
  name: string;
  positions: Position[];
  active: boolean;
}

export type PlayersById = ReadonlyMap<string, Player>;
