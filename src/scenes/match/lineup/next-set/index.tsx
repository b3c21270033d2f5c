import type {ReactElement} from 'react';

import type {OpenMatch} from 'context/match';
import {formatScore} from 'formatting/numbers';
import {translate} from 'i18n';
import {TwoPaneForm} from 'scenes/match/form-screen';
import {LineupPanel} from 'scenes/match/lineup-editor/LineupPanel';
import {ServePanel} from 'scenes/match/lineup-editor/ServePanel';
import {SetFacts} from 'scenes/match/timeout/set-facts';
import {RefusalNotice} from 'scenes/shared/RefusalNotice';

import {useNextSetViewModel} from './useNextSetViewModel';

export function NextSetLineup({
  openMatch,
  setIndex,
}: {
  openMatch: OpenMatch;
  setIndex: number;
}): ReactElement {
  const viewModel = useNextSetViewModel(openMatch, setIndex);
  const {editor, refusal, state} = viewModel;
  const {match} = state.log;
  const number = setIndex + 1;
  return (
    <TwoPaneForm
      title={translate('lineup.title', {number})}
      subtitle={translate('lineup.setsWon', {
        score: formatScore(state.setsWon.us, state.setsWon.them),
        opponent: match.opponent,
      })}
      dialog={viewModel.discardDialog}
      firstPane={
        <>
          <ServePanel editor={editor} />
          <LineupPanel editor={editor} />
        </>
      }
      secondPane={
        setIndex > 0 && <SetFacts {...openMatch} setIndex={setIndex - 1} />
      }
      notice={refusal && <RefusalNotice refusal={refusal} match={match} />}
      submitLabel={translate('lineup.startSet', {number})}
      disabledReason={editor.incompleteReason}
      onSubmit={viewModel.onStart}
    />
  );
}
