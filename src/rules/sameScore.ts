import type {SetSnapshot} from 'types/state';

export function hasSameScore(left: SetSnapshot, right: SetSnapshot): boolean {
  return left.usScore === right.usScore && left.themScore === right.themScore;
}
