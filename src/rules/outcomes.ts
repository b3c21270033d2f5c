import {OPPONENT_ID, type Outcome, type Rally, type Team} from 'types/rally';

import {getOtherTeam} from './scoring';

/** A shanked reception and one vain chase; a third touch means that the ball was played. */
const MAX_TOUCHES_ON_ACE = 2;

/** False for an open or void rally. */
export function isScoringOutcome(
  outcome: Rally['outcome'],
): outcome is Outcome {
  return outcome !== null && outcome !== 'replay';
}

export function getPointWinner(outcome: Outcome, servingTeam: Team): Team {
  switch (outcome) {
    case 'kill':
    case 'block':
    case 'opponentError':
      return 'us';
    case 'error':
    case 'blocked':
    case 'opponentPoint':
      return 'them';
    case 'ace':
      return servingTeam;
    case 'serveError':
      return getOtherTeam(servingTeam);
  }
}

/** Only Ace and Serve Error can contradict the taps; any other outcome may follow missed ones. */
export function isOutcomePossible(
  outcome: Outcome,
  {servingTeam, touches}: Pick<Rally, 'servingTeam' | 'touches'>,
): boolean {
  if (outcome !== 'ace' && outcome !== 'serveError') {
    return true;
  }
  const theirTouchCount = touches.filter(
    ({playerId}) => playerId === OPPONENT_ID,
  ).length;
  const ourTouchCount = touches.length - theirTouchCount;
  const startsWithOpponent = touches[0]?.playerId === OPPONENT_ID;
  if (servingTeam === 'them') {
    return (
      theirTouchCount === (startsWithOpponent ? 1 : 0) &&
      ourTouchCount <= (outcome === 'ace' ? MAX_TOUCHES_ON_ACE : 0)
    );
  }
  return (
    ourTouchCount <= (startsWithOpponent ? 0 : 1) &&
    theirTouchCount <= (outcome === 'ace' ? 1 : 0)
  );
}

/** Sets `outcome` together with the `pointTo` that follows from it. Null reopens the rally. */
export function setRallyOutcome(
  rally: Rally,
  outcome: Rally['outcome'],
): Rally {
  return {
    ...rally,
    outcome,
    pointTo: isScoringOutcome(outcome)
      ? getPointWinner(outcome, rally.servingTeam)
      : null,
  };
}
