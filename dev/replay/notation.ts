import {z} from 'zod';

import {
  OPPONENT_ID,
  PASS_RATINGS,
  TEAMS,
  TOUCH_KINDS,
  UNKNOWN_PLAYER_ID,
  type Outcome,
} from 'types/rally';
import type {MatchAction} from 'operations/actions/types';

const OUTCOMES_BY_WORD: Record<string, Outcome> = {
  kill: 'kill',
  error: 'error',
  ace: 'ace',
  'serve-error': 'serveError',
  block: 'block',
  blocked: 'blocked',
  'opp-error': 'opponentError',
  'opp-point': 'opponentPoint',
};

const NON_ROSTER_IDS: Record<string, string> = {
  opp: OPPONENT_ID,
  '?': UNKNOWN_PLAYER_ID,
};
const TAP_PATTERN = /^(opp|\?|\d+)(?:\/(\d))?(?:=(\w+))?$/;

export type PlayerIdResolver = (jerseyNumber: number) => string;

function parseWord(word: string, getPlayerId: PlayerIdResolver): MatchAction[] {
  const outcome = OUTCOMES_BY_WORD[word];
  if (outcome) {
    return [{type: 'recordOutcome', outcome}];
  }
  const [, subject, rating, kind] = TAP_PATTERN.exec(word) ?? [];
  if (subject === undefined) {
    throw new SyntaxError(`Expected a tap or an outcome, got "${word}"`);
  }
  const touch: MatchAction = {
    type: 'recordTouch',
    playerId: NON_ROSTER_IDS[subject] ?? getPlayerId(Number(subject)),
    override: z.enum(TOUCH_KINDS).optional().parse(kind),
  };
  return rating === undefined
    ? [touch]
    : [
        touch,
        {
          type: 'ratePass',
          rating: z.literal(PASS_RATINGS).parse(Number(rating)),
        },
      ];
}

/** Parses one script event, such as "opp 10/2 5 20 kill", "sub 11 16" or "timeout us". */
export function parseEvent(
  event: string,
  getPlayerId: PlayerIdResolver,
): MatchAction[] {
  const words = event.trim().split(/\s+/);
  const [command, firstArgument, secondArgument] = words;
  if (command === 'sub') {
    return [
      {
        type: 'substitutePlayer',
        outId: getPlayerId(Number(firstArgument)),
        inId: getPlayerId(Number(secondArgument)),
        injury: false,
      },
    ];
  }
  if (command === 'timeout') {
    return [{type: 'recordTimeout', team: z.enum(TEAMS).parse(firstArgument)}];
  }
  return words.flatMap(word => parseWord(word, getPlayerId));
}
