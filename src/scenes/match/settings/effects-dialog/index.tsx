import {dequal} from 'dequal';
import {useState, type ReactElement} from 'react';

import {ConfirmDialog} from 'components/ConfirmDialog';
import {Notice} from 'components/Notice';
import {Toggle} from 'components/Toggle';
import {formatScore} from 'formatting/numbers';
import {translate} from 'i18n';
import type {MatchUpdatePlan} from 'operations/matchUpdate';
import type {FormatEffect} from 'rules/formatEffects';

/** One change, planned without and with the finished sets. */
export interface PlanOptions {
  fromNow: MatchUpdatePlan;
  fromStart: MatchUpdatePlan;
}

interface EffectsDialogProps {
  plans: PlanOptions;
  onConfirm: (plan: MatchUpdatePlan) => void;
  onDismiss: () => void;
}

function describeEffect(effect: FormatEffect): string {
  const key = `matchSetup.effects.${effect.type}` as const;
  switch (effect.type) {
    case 'afterSetEnd':
    case 'afterMatchEnd':
      return translate(key, {count: effect.count});
    case 'matchEnds':
    case 'matchReopens':
      return translate(key, {
        score: formatScore(effect.setsWon.us, effect.setsWon.them),
      });
    default:
      return translate(key, {
        number: effect.setIndex + 1,
        score: formatScore(effect.score.us, effect.score.them),
      });
  }
}

export function EffectsDialog({
  plans: {fromNow, fromStart},
  onConfirm,
  onDismiss,
}: EffectsDialogProps): ReactElement {
  const [includesFinishedSets, setIncludesFinishedSets] = useState(false);
  const plan = includesFinishedSets ? fromStart : fromNow;
  return (
    <ConfirmDialog
      title={translate('matchSetup.effects.title')}
      confirmLabel={translate('matchSetup.effects.confirm')}
      onConfirm={() => onConfirm(plan)}
      onDismiss={onDismiss}>
      {!dequal(fromNow.effects, fromStart.effects) && (
        <Toggle
          label={translate('matchSetup.effects.includeFinishedSets')}
          hint={translate('matchSetup.effects.includeFinishedSetsHint')}
          value={includesFinishedSets}
          onChange={setIncludesFinishedSets}
        />
      )}
      {plan.effects.map(effect => (
        <Notice
          key={describeEffect(effect)}
          tone={effect.type === 'setKept' ? 'info' : 'warning'}
          message={describeEffect(effect)}
        />
      ))}
    </ConfirmDialog>
  );
}
