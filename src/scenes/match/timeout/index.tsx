import {useNavigation} from '@react-navigation/native';
import Undo2 from 'lucide-react-native/icons/undo-2';
import type {ReactElement} from 'react';

import {ConfirmDialog} from 'components/ConfirmDialog';
import {Dialog} from 'components/Dialog';
import {IconButton} from 'components/IconButton';
import {Screen} from 'components/Screen';
import {MaxFontScaleContext} from 'components/Text';
import {useMatchState, useOpenMatchQuery, type OpenMatch} from 'context/match';
import {formatScore} from 'formatting/numbers';
import {translate} from 'i18n';
import type {MatchRecorder} from 'operations/MatchRecorder';
import {findLiveSet} from 'rules/selectors';
import type {SceneProps} from 'scenes/routes';
import {FallbackScreen} from 'scenes/shared/FallbackScreen';
import {QueryScene} from 'scenes/shared/QueryContent';
import {RefusalNotice} from 'scenes/shared/RefusalNotice';

import {FactCard} from './fact-card';
import type {FactSource} from './fact-card/useFactCardViewModel';
import {ChargeButtons, ExitButton} from './TimeoutButtons';
import {
  useTimeoutViewModel,
  type TimeoutViewModel,
} from './useTimeoutViewModel';

/** The card already sizes its type to fill the window, so system scaling would make it scroll. */
const MAX_FONT_SCALE = 1;

function renderDialog(viewModel: TimeoutViewModel): ReactElement | null {
  const {extraTimeout, isExitPending, onConfirmCharge, onDismissDialog} =
    viewModel;
  if (extraTimeout !== null) {
    const {team, reason} = extraTimeout;
    return (
      <ConfirmDialog
        title={translate(`timeout.extra.${reason}.${team}`)}
        message={translate('timeout.extra.message')}
        confirmLabel={translate('timeout.extra.confirm')}
        onConfirm={() => onConfirmCharge(team)}
        onDismiss={onDismissDialog}
      />
    );
  }
  return isExitPending ? (
    <Dialog
      title={translate('timeout.uncharged.title')}
      message={translate('timeout.uncharged.message')}
      dismissLabel={translate('timeout.uncharged.stay')}
      onDismiss={onDismissDialog}
      actions={<ExitButton {...viewModel} />}>
      <ChargeButtons {...viewModel} />
    </Dialog>
  ) : null;
}

function TimeoutCard({
  recorder,
  ...source
}: FactSource & {recorder: MatchRecorder}): ReactElement {
  const navigation = useNavigation();
  const {set, rules} = source;
  const viewModel = useTimeoutViewModel(recorder, set, rules);
  const {usScore, themScore, servingTeam, rotation} = set.current;
  return (
    <MaxFontScaleContext value={MAX_FONT_SCALE}>
      <Screen
        title={translate('timeout.title', {
          score: formatScore(usScore, themScore),
        })}
        subtitle={translate(`timeout.subtitle.${servingTeam}`, {
          setNumber: set.log.index + 1,
          rotation,
        })}
        onBack={navigation.goBack}
        actions={
          viewModel.chargedTeams.length > 0 && (
            <IconButton
              icon={Undo2}
              label={translate('timeout.undo')}
              onPress={viewModel.onUndo}
            />
          )
        }
        footer={
          <ChargeButtons {...viewModel}>
            <ExitButton {...viewModel} />
          </ChargeButtons>
        }
        dialog={renderDialog(viewModel)}>
        <FactCard {...source} isFullScreen />
      </Screen>
    </MaxFontScaleContext>
  );
}

function TimeoutContent({recorder, players}: OpenMatch): ReactElement {
  const state = useMatchState(recorder);
  const {match} = state.log;
  const set = findLiveSet(state);
  return set === null ? (
    <FallbackScreen>
      <RefusalNotice refusal="noLiveSet" match={match} />
    </FallbackScreen>
  ) : (
    <TimeoutCard
      recorder={recorder}
      set={set}
      rules={match.rules}
      players={players}
    />
  );
}

export function TimeoutScene({route}: SceneProps<'timeout'>): ReactElement {
  return (
    <QueryScene query={useOpenMatchQuery(route.params.matchId)}>
      {openMatch => <TimeoutContent {...openMatch} />}
    </QueryScene>
  );
}
