import type {ClassifiedTouch, RallyAnalysis, TouchResult} from 'types/analysis';
import {
  UNKNOWN_PLAYER_ID,
  type PassRating,
  type Spot,
  type Team,
  type TouchKind,
} from 'types/rally';
import {isAssistingBlock, splitIntoSkills} from 'exports/shared/skills';
import {acceptsSpot} from 'rules/rally/annotations';
import {getOtherTeam} from 'rules/scoring';
import {findZone, getSpot} from 'rules/zones';

export interface TouchCode {
  team: Team;
  playerId: string;
  /** The code from its fourth character, after the team and the jersey. */
  code: string;
  endCoordinate: string | null;
  offsetMs: number;
}

const SKILL_CODES: Record<TouchKind, string> = {
  serve: 'SH',
  pass: 'FO',
  set: 'EO',
  attack: 'AO',
  block: 'BO',
  dig: 'DO',
  freeball: 'FO',
};
const RECEPTION_CODE = 'RH';
const RESULT_GRADES: Record<TouchResult, string> = {
  point: '#',
  inPlay: '+',
  blocked: '/',
  error: '=',
  dead: '=',
};
const RECEPTION_GRADES: Record<PassRating, string> = {
  3: '#',
  2: '+',
  1: '-',
  0: '/',
};
const SERVE_GRADES_BY_PASS: Record<PassRating, string> = {
  3: '-',
  2: '-',
  1: '+',
  0: '/',
};
const FILLER_PASS_RATING = 2;

/** A cell of the format's 100 × 101 grid, with the sender at the near end. */
function formatCoordinate({x, y}: Spot): string {
  const column = Math.min(99, Math.max(0, Math.floor(10 + 80 * (1 - x))));
  const row = Math.min(99, Math.floor(10 + 81 * (0.5 + y / 2)));
  return String(Math.min(9999, 100 * row + column + 1));
}

function getGrade(
  touch: ClassifiedTouch,
  touches: readonly ClassifiedTouch[],
): string {
  const {kind, result, isReception} = touch;
  if (result === 'inPlay' && (kind === 'serve' || isReception)) {
    const passRating =
      touches.find(({team}) => team === 'us')?.tap.rating ?? FILLER_PASS_RATING;
    return (isReception ? RECEPTION_GRADES : SERVE_GRADES_BY_PASS)[passRating];
  }
  if (kind === 'block' && result === 'error') {
    return '/';
  }
  return RESULT_GRADES[isAssistingBlock(touch, touches) ? 'inPlay' : result];
}

function buildTouchCode(
  touch: ClassifiedTouch,
  touches: readonly ClassifiedTouch[],
): TouchCode {
  const {team, playerId, kind, result, isReception, tap} = touch;
  const spot = acceptsSpot(touch) ? getSpot(tap) : null;
  const endZone = (spot && findZone(spot)) ?? '~';
  const blockerCount =
    result === 'blocked'
      ? touches.filter(other => other.result === 'point').length
      : '~';
  const code = `${isReception ? RECEPTION_CODE : SKILL_CODES[kind]}${getGrade(touch, touches)}~~~~${endZone}~~${blockerCount}`;
  return {
    team,
    playerId,
    code: code.replace(/~+$/, ''),
    endCoordinate: spot && formatCoordinate(spot),
    offsetMs: tap.offsetMs,
  };
}

/** Readers expect a reception after every serve in play, and theirs is never tapped. */
function addFillerReception([
  serve,
  ...laterTouches
]: ClassifiedTouch[]): ClassifiedTouch[] {
  if (serve === undefined) {
    return [];
  }
  if (
    serve.result !== 'inPlay' ||
    laterTouches.some(({isReception}) => isReception)
  ) {
    return [serve, ...laterTouches];
  }
  return [
    serve,
    {
      ...serve,
      team: getOtherTeam(serve.team),
      playerId: UNKNOWN_PLAYER_ID,
      kind: 'pass',
      isReception: true,
    },
    ...laterTouches,
  ];
}

/** Every point needs a winning and a losing code; `analysis` is null for a point without a rally. */
export function listTouchCodes(
  analysis: RallyAnalysis | null,
  winner: Team,
): TouchCode[] {
  const touches = addFillerReception(
    splitIntoSkills(analysis?.touches ?? []).filter(
      ({result}) => result !== 'dead',
    ),
  );
  const codes = touches.map(touch => buildTouchCode(touch, touches));
  const offsetMs = touches.at(-1)?.tap.offsetMs ?? 0;
  if (!touches.some(({result}) => result === 'point')) {
    codes.push({
      team: winner,
      playerId: UNKNOWN_PLAYER_ID,
      code: '&H#',
      endCoordinate: null,
      offsetMs,
    });
  }
  if (!touches.some(({result}) => result === 'error' || result === 'blocked')) {
    codes.push({
      team: getOtherTeam(winner),
      playerId: UNKNOWN_PLAYER_ID,
      code: '&H=',
      endCoordinate: null,
      offsetMs,
    });
  }
  return codes;
}
