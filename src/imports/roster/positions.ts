import {POSITIONS, type Position} from 'types/player';

import {buildLookupKey} from './cells';
import type {RosterRow} from './types';

const POSITION_ALIASES: Record<Position, string[]> = {
  S: ['s', 'set', 'setter'],
  OH: [
    'oh',
    'oh1',
    'oh2',
    'outside',
    'outsidehitter',
    'ls',
    'left',
    'leftside',
  ],
  MB: [
    'mb',
    'mb1',
    'mb2',
    'mh',
    'm',
    'mid',
    'middle',
    'middleblocker',
    'middlehitter',
  ],
  OPP: [
    'opp',
    'op',
    'oppo',
    'opposite',
    'oppositehitter',
    'rs',
    'rsh',
    'rh',
    'right',
    'rightside',
  ],
  L: ['l', 'lib', 'libero'],
  DS: ['ds', 'def', 'defense', 'defensive', 'defensivespecialist'],
};

/** Words that only complete a position name, as in "Right Side Hitter". */
const QUALIFIERS = ['hitter', 'blocker', 'side', 'specialist', 'and'];

function splitIntoWords(text: string): string[] {
  return text
    .split(/[\s,;/|&+–—-]+/)
    .filter(word => buildLookupKey(word) !== '');
}

function findPosition(word: string): Position | undefined {
  const key = buildLookupKey(word);
  return POSITIONS.find(position => POSITION_ALIASES[position].includes(key));
}

/** Reads text such as "OH", "setter / RS" or "Middle Blocker". */
export function parsePositions(
  text: string,
): Pick<RosterRow, 'positions' | 'unknownPositions'> {
  const words = splitIntoWords(text);
  const positions = [
    ...new Set(words.flatMap(word => findPosition(word) ?? [])),
  ];
  const isQualifier = (word: string): boolean =>
    positions.length > 0 && QUALIFIERS.includes(buildLookupKey(word));
  return {
    positions,
    unknownPositions: words.filter(
      word => !findPosition(word) && !isQualifier(word),
    ),
  };
}
