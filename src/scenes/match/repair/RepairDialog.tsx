import type {PropsWithChildren, ReactElement, ReactNode} from 'react';

import {Button} from 'components/Button';
import {Dialog} from 'components/Dialog';
import {translate} from 'i18n';
import type {RepairAction} from 'operations/actions/types';
import {previewRepair} from 'operations/repairs';
import {RefusalNotice} from 'scenes/shared/RefusalNotice';

import {EffectsSummary} from './EffectsSummary';
import type {RepairedMatch} from './useRepairedMatch';

export interface RepairProposal {
  title: string;
  message?: string;
  /** Defaults to Save. */
  confirmLabel?: string;
  setIndex: number;
  /** Applied as one undo step. Empty while there is nothing to confirm. */
  actions: RepairAction[];
}

interface RepairDialogProps extends RepairProposal, PropsWithChildren {
  match: RepairedMatch;
  secondaryButton?: ReactNode;
  onApplied: () => void;
  onDismiss: () => void;
}

/** Shows what a repair would do, and applies it when confirmed. */
export function RepairDialog({
  match,
  setIndex,
  actions,
  confirmLabel = translate('common.save'),
  secondaryButton,
  children,
  onApplied,
  ...dialogProps
}: RepairDialogProps): ReactElement {
  const [firstAction, ...followingActions] = actions;
  const preview =
    firstAction && previewRepair(match.recorder, setIndex, actions);
  const applyRepair = (): void => {
    if (
      firstAction &&
      match.recorder.dispatch(firstAction, ...followingActions) === null
    ) {
      onApplied();
    }
  };
  return (
    <Dialog
      {...dialogProps}
      dismissLabel={translate('common.cancel')}
      actions={
        <>
          {secondaryButton}
          <Button
            tone="accent"
            label={confirmLabel}
            disabled={typeof preview !== 'object'}
            onPress={applyRepair}
          />
        </>
      }>
      {children}
      {typeof preview === 'string' && (
        <RefusalNotice refusal={preview} match={match.state.log.match} />
      )}
      {typeof preview === 'object' && (
        <EffectsSummary effects={preview} teamNames={match.teamNames} />
      )}
    </Dialog>
  );
}
