import type {ClassifiedTouch} from 'types/analysis';
import type {PassRating} from 'types/rally';

const ACE_RATING = 4;

export function getPassRating({
  result,
  tap,
}: ClassifiedTouch): PassRating | null {
  return result === 'error' ? 0 : tap.rating;
}

export function getServeRating({
  result,
  tap: {rating},
}: ClassifiedTouch): number | null {
  if (result === 'point') {
    return ACE_RATING;
  }
  if (result === 'error') {
    return 0;
  }
  return rating === null ? null : ACE_RATING - rating;
}
