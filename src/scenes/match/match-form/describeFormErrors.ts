import type {FieldErrors} from 'react-hook-form';

import {translate} from 'i18n';
import type {MatchSetupValues} from 'validation/matchSetup';

/** A line for the submit button, since an invalid field can be scrolled out of view. */
export function describeFormErrors({
  lateStart,
  ...otherErrors
}: FieldErrors<MatchSetupValues>): string | null {
  if (Object.keys(otherErrors).length > 0) {
    return translate('matchSetup.errors.invalidFields');
  }
  return lateStart ? translate('matchSetup.errors.invalidLateStart') : null;
}
