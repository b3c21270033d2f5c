import {translate} from 'i18n';

import {joinDetails} from './details';

/** "11 subs left · 1 timeout left". */
export function describeAllowances(
  substitutionsLeft: number,
  timeoutsLeft: number,
): string {
  return joinDetails([
    translate('live.substitutionsLeft', {count: substitutionsLeft}),
    translate('live.timeoutsLeft', {count: timeoutsLeft}),
  ]);
}
