import type {ReactElement} from 'react';

import {ConfirmDialog} from 'components/ConfirmDialog';
import {Dialog} from 'components/Dialog';
import {Page} from 'components/Screen/Page';
import {translate} from 'i18n';
import {LiveBoard} from 'scenes/match/live/board';
import {BoardContext} from 'scenes/match/live/board/context';
import {TouchDialog} from 'scenes/match/live/dialogs/TouchDialog';
import {TapGuideContext} from 'scenes/match/shared/TapPad/guide';
import type {SceneProps} from 'scenes/routes';

import {PromptHeader} from './PromptHeader';
import {usePracticeViewModel} from './usePracticeViewModel';

export function PracticeScene({
  navigation,
}: SceneProps<'practice'>): ReactElement {
  const {board, stepIndex, guide, dialog, onCloseDialog} =
    usePracticeViewModel();
  const renderDialog = (): ReactElement | null => {
    switch (dialog?.name) {
      case 'touch':
        return (
          <TouchDialog
            targetIndex={dialog.targetIndex}
            onClose={onCloseDialog}
          />
        );
      case 'tool':
        return (
          <Dialog
            title={translate('practice.toolsTitle')}
            message={translate(`practice.tools.${dialog.command}`)}
            onDismiss={onCloseDialog}
          />
        );
      case 'finished':
        return (
          <ConfirmDialog
            title={translate('practice.finished.title')}
            message={translate('practice.finished.message')}
            confirmLabel={translate('practice.finished.leave')}
            dismissLabel={translate('practice.finished.keepPracticing')}
            onConfirm={navigation.goBack}
            onDismiss={onCloseDialog}
          />
        );
      default:
        return null;
    }
  };
  return (
    <BoardContext value={board}>
      <TapGuideContext value={guide}>
        <Page dialog={renderDialog()}>
          <LiveBoard header={<PromptHeader stepIndex={stepIndex} />} />
        </Page>
      </TapGuideContext>
    </BoardContext>
  );
}
