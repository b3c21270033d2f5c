import type {ClassifiedTouch} from 'types/analysis';

/**
 * Formats with one skill to a line need two for a pass or dig that crossed the
 * net and ended the rally: the first hit, and the attack that it counts as.
 */
export function splitIntoSkills(
  touches: readonly ClassifiedTouch[],
): ClassifiedTouch[] {
  return touches.flatMap((touch): ClassifiedTouch[] => {
    const firstHit: ClassifiedTouch = touch.isReception
      ? {...touch, kind: 'pass'}
      : touch;
    if (!touch.isAttackAttempt) {
      return [firstHit];
    }
    const attack: ClassifiedTouch = {
      ...touch,
      kind: 'attack',
      isReception: false,
    };
    return touch.isReception || touch.kind === 'dig'
      ? [{...firstHit, result: 'inPlay', isAttackAttempt: false}, attack]
      : [attack];
  });
}

/** These formats give a shared block's point to one blocker, the last, and an assist to the others. */
export function isAssistingBlock(
  touch: ClassifiedTouch,
  touches: readonly ClassifiedTouch[],
): boolean {
  return (
    touch.result === 'point' &&
    touches
      .slice(touches.indexOf(touch) + 1)
      .some(({result}) => result === 'point')
  );
}
