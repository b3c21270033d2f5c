import type {RallyAnalysis} from 'types/analysis';
import type {PassRating, Spot, Team} from 'types/rally';
import type {TouchSummary} from 'formatting/touches';
import {
  findAlternativeReading,
  findFreeBallTargetIndex,
  findRatingTargetIndex,
  findSpotTargetIndex,
  type AlternativeReading,
} from 'rules/rally/annotations';
import {getSpot} from 'rules/zones';

export interface SpotPrompt {
  sender: Team;
  skill: 'serve' | 'attack';
  spot: Spot | null;
}

export interface RatingPrompt {
  /** Null when the strip rates their pass. */
  passerId: string | null;
  rating: PassRating | null;
}

export interface TrailTouch extends TouchSummary {
  targetIndex: number;
  isImplied: boolean;
}

/** The one button beside the trail. */
export type TrailShortcut =
  | {type: 'sentFree'; isEnabled: boolean; isSelected: boolean}
  | ({type: 'alternative'; rallyId: string} & AlternativeReading)
  | {type: 'tag'; targetIndex: number};

export interface RallyView {
  spotPrompt: SpotPrompt | null;
  ratingPrompt: RatingPrompt | null;
  trail: TrailTouch[];
  trailShortcut: TrailShortcut;
}

const EMPTY_RALLY_VIEW: RallyView = {
  spotPrompt: null,
  ratingPrompt: null,
  trail: [],
  trailShortcut: {type: 'sentFree', isEnabled: false, isSelected: false},
};

function buildSpotPrompt(analysis: RallyAnalysis): SpotPrompt | null {
  const touch = analysis.touches[findSpotTargetIndex(analysis) ?? -1];
  return touch
    ? {
        sender: touch.team,
        skill: touch.kind === 'serve' ? 'serve' : 'attack',
        spot: getSpot(touch.tap),
      }
    : null;
}

function buildRatingPrompt(analysis: RallyAnalysis): RatingPrompt | null {
  const touch = analysis.touches[findRatingTargetIndex(analysis) ?? -1];
  return touch
    ? {
        passerId: touch.isReception ? touch.playerId : null,
        rating: touch.tap.rating,
      }
    : null;
}

/** An implied touch is listed only when it decided the rally. */
function buildTrail(analysis: RallyAnalysis): TrailTouch[] {
  return analysis.touches.flatMap(
    ({team, playerId, kind, tap, touchIndex, result}, targetIndex) => {
      const isImplied = touchIndex === null;
      return isImplied && result === 'inPlay'
        ? []
        : [
            {
              team,
              playerId,
              kind,
              tap: {rating: tap.rating, opponentNumber: tap.opponentNumber},
              targetIndex,
              isImplied,
            },
          ];
    },
  );
}

function buildTrailShortcut(analysis: RallyAnalysis): TrailShortcut {
  const alternative = findAlternativeReading(analysis);
  if (alternative) {
    return {type: 'alternative', rallyId: analysis.rally.id, ...alternative};
  }
  const tagIndex = analysis.touches.findIndex(
    ({team, kind, isAttackAttempt, result}) =>
      team === 'them' &&
      result !== 'inPlay' &&
      (isAttackAttempt || kind === 'serve'),
  );
  if (tagIndex >= 0) {
    return {type: 'tag', targetIndex: tagIndex};
  }
  const touch = analysis.touches[findFreeBallTargetIndex(analysis) ?? -1];
  return {
    type: 'sentFree',
    isEnabled: touch !== undefined,
    isSelected: touch?.kind === 'freeball',
  };
}

/** `latest` is the open rally, or else the last finished one. */
export function buildRallyView(latest: RallyAnalysis | null): RallyView {
  if (latest === null) {
    return EMPTY_RALLY_VIEW;
  }
  return {
    spotPrompt: buildSpotPrompt(latest),
    ratingPrompt: buildRatingPrompt(latest),
    trail: buildTrail(latest),
    trailShortcut: buildTrailShortcut(latest),
  };
}
