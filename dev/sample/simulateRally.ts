import type {PlayersById, Position} from 'types/player';
import {
  OPPONENT_ID,
  type Outcome,
  type PassRating,
  type TouchKind,
} from 'types/rally';
import type {SetSnapshot} from 'types/state';
import type {MatchAction} from 'operations/actions/types';
import {findReplacedPlayerId, getServerId} from 'rules/libero';
import {BACK_ROW_ZONES, FRONT_ROW_ZONES, getPlayerInZone} from 'rules/rotation';

import type {Random} from './random';

type PositionWeights = Record<Position, number>;

const PASSER_WEIGHTS: PositionWeights = {
  L: 5,
  DS: 4,
  OH: 4,
  OPP: 0.5,
  MB: 0.1,
  S: 0,
};
const DIGGER_WEIGHTS: PositionWeights = {
  L: 5,
  DS: 4,
  OH: 3,
  OPP: 2,
  MB: 1,
  S: 2,
};
const SETTER_WEIGHTS: PositionWeights = {
  S: 60,
  L: 3,
  DS: 1,
  OPP: 1,
  OH: 0.3,
  MB: 0.2,
};
const HITTER_WEIGHTS: PositionWeights = {
  OH: 5,
  OPP: 3,
  MB: 2.5,
  DS: 1,
  S: 0.01,
  L: 0,
};
const BLOCKER_WEIGHTS: PositionWeights = {
  MB: 5,
  OPP: 3,
  OH: 2,
  S: 1.5,
  DS: 0.5,
  L: 0,
};

/** Produces the taps of one plausible high-school rally. */
export function simulateRally(
  snapshot: SetSnapshot,
  playersById: PlayersById,
  opponentStrength: number,
  random: Random,
): MatchAction[] {
  const actions: MatchAction[] = [];
  const replacedId = findReplacedPlayerId(snapshot);
  const listRow = (zones: readonly number[]): string[] =>
    zones
      .map(zone => getPlayerInZone(snapshot.lineup, snapshot.rotation, zone))
      .map(id => (id === replacedId ? (snapshot.activeLiberoId ?? id) : id));
  const frontRow = listRow(FRONT_ROW_ZONES);
  const backRow = listRow(BACK_ROW_ZONES);

  function tapPlayer(
    candidateIds: string[],
    weights: PositionWeights,
    excludedId?: string,
  ): string {
    const playerId = random.drawWeighted(
      candidateIds
        .filter(id => id !== excludedId)
        .map(
          id =>
            [id, weights[playersById.get(id)?.positions[0] ?? 'OH']] as const,
        ),
    );
    actions.push({type: 'recordTouch', playerId});
    return playerId;
  }

  function tapOpponent(override?: TouchKind): void {
    actions.push({type: 'recordTouch', playerId: OPPONENT_ID, override});
  }

  function markSpot(isOut: boolean, minDepth: number): void {
    if (random.drawBoolean(0.7)) {
      const laneCenter = random.drawWeighted([
        [0.18, 4],
        [0.5, 3],
        [0.82, 2],
      ]);
      const x = laneCenter + random.drawBetween(-0.16, 0.16);
      const y = isOut
        ? random.drawBetween(1.02, 1.12)
        : Math.sqrt(random.drawBetween(minDepth ** 2, 0.95));
      actions.push({
        type: 'markSpot',
        spot: {x: Number(x.toFixed(3)), y: Number(y.toFixed(3))},
      });
    }
  }

  function ratePass(): PassRating {
    const rating = random.drawWeighted<PassRating>([
      [0, 3],
      [1, 25],
      [2, 40],
      [3, 32],
    ]);
    if (random.drawBoolean(0.92)) {
      actions.push({type: 'ratePass', rating});
    }
    return rating;
  }

  function playOurAttack(
    firstHitterId: string,
    passRating: PassRating,
  ): Outcome {
    const setterId = tapPlayer(
      [...frontRow, ...backRow],
      SETTER_WEIGHTS,
      firstHitterId,
    );
    tapPlayer(frontRow, HITTER_WEIGHTS, setterId);
    if (passRating === 0) {
      actions.push({type: 'toggleSentFree'});
      return playTheirAttack(3);
    }
    const result = random.drawWeighted<Outcome | 'covered' | 'dug'>([
      ['kill', 20 + 8 * passRating],
      ['error', 10],
      ['blocked', 5],
      ['covered', 5],
      ['dug', 44],
    ]);
    if (result === 'covered') {
      tapOpponent('block');
      return playOurAttack(tapPlayer(backRow, DIGGER_WEIGHTS), 1);
    }
    if (result !== 'blocked') {
      markSpot(result === 'error', 0.1);
    }
    return result === 'dug'
      ? playTheirAttack(
          random.drawWeighted([
            [0, 1],
            [2, 5],
          ]),
        )
      : result;
  }

  function playTheirAttack(passRating: PassRating): Outcome {
    if (passRating === 0) {
      tapOpponent('freeball');
      return playOurAttack(tapPlayer(backRow, DIGGER_WEIGHTS), 3);
    }
    tapOpponent();
    const result = random.drawWeighted<Outcome | 'dug'>([
      ['opponentPoint', (18 + 8 * passRating) * opponentStrength],
      ['opponentError', 11],
      ['block', 6],
      ['dug', 49],
    ]);
    if (result === 'block') {
      const blockerId = tapPlayer(frontRow, BLOCKER_WEIGHTS);
      if (random.drawBoolean(0.55)) {
        tapPlayer(frontRow, BLOCKER_WEIGHTS, blockerId);
      }
      return result;
    }
    markSpot(result === 'opponentError', 0.1);
    return result === 'dug'
      ? playOurAttack(tapPlayer(backRow, DIGGER_WEIGHTS), 2)
      : result;
  }

  function playServe(): Outcome {
    const isOurServe = snapshot.servingTeam === 'us';
    actions.push({
      type: 'recordTouch',
      playerId: isOurServe ? getServerId(snapshot) : OPPONENT_ID,
    });
    const result = random.drawWeighted<Outcome | 'passed'>([
      ['ace', 8],
      ['serveError', 9],
      ['passed', 83],
    ]);
    markSpot(result === 'serveError', 0.35);
    if (isOurServe || result === 'serveError') {
      return result === 'passed' ? playTheirAttack(ratePass()) : result;
    }
    const passerId = tapPlayer([...frontRow, ...backRow], PASSER_WEIGHTS);
    return result === 'passed' ? playOurAttack(passerId, ratePass()) : result;
  }

  const outcome = playServe();
  return [...actions, {type: 'recordOutcome', outcome}];
}
