import {useMemo, useState, type ReactElement} from 'react';

import {Button} from 'components/Button';
import {Notice} from 'components/Notice';
import {Panel} from 'components/Panel';
import {useMatchState, type OpenMatch} from 'context/match';
import {formatMatchDate} from 'formatting/dates';
import {joinDetails} from 'formatting/details';
import {translate} from 'i18n';
import type {ExportSettings} from 'operations/sending/settings';
import {ResultConflictNotice} from 'scenes/shared/ResultConflictNotice';
import {analyzeMatch} from 'stats/analyzeMatch';
import {findOverlappingSet, listClips, listTappedRallies} from 'stats/clips';
import {buildMatchReport} from 'stats/report';

import {ChoiceList} from './ChoiceList';
import {ExportScreen} from './ExportScreen';
import {useExportViewModel} from './useExportViewModel';
import {VideoAlignmentDialog} from './video-alignment';

export function MatchExport({
  openMatch,
  settings,
}: {
  openMatch: OpenMatch;
  settings: ExportSettings;
}): ReactElement {
  const state = useMatchState(openMatch.recorder);
  const report = useMemo(
    () => buildMatchReport(openMatch, analyzeMatch(state)),
    [openMatch, state],
  );
  const viewModel = useExportViewModel(report, settings);
  const [alignment, setAlignment] = useState<'closed' | 'open' | 'done'>(
    'closed',
  );
  const {id, opponent, date} = state.log.match;
  const total = report.totals.rallyCount;
  const timedCount = listClips(report.sets).length;
  const overlappingSet = findOverlappingSet(report.sets);
  return (
    <ExportScreen
      report={report}
      subtitle={joinDetails([opponent, formatMatchDate(date)])}
      notice={
        <>
          {state.status !== 'final' && (
            <Notice message={translate('sending.unfinished')} />
          )}
          <ResultConflictNotice state={state} />
        </>
      }
      viewModel={viewModel}
      matchId={id}
      dialog={
        alignment === 'open' && (
          <VideoAlignmentDialog
            report={report}
            recorder={openMatch.recorder}
            onAligned={() => setAlignment('done')}
            onDismiss={() => setAlignment('closed')}
          />
        )
      }
      videoPanel={
        <Panel title={translate('sending.groups.video')}>
          {timedCount === 0 && (
            <Notice message={translate('sending.untimed.all')} />
          )}
          {timedCount > 0 && timedCount < total && (
            <Notice
              tone="warning"
              message={translate('sending.untimed.some', {
                count: total - timedCount,
                total,
              })}
            />
          )}
          {overlappingSet && (
            <Notice
              tone="warning"
              message={translate('sending.overlappingSet', {
                number: overlappingSet.state.log.index + 1,
              })}
            />
          )}
          <ChoiceList
            choiceIds={['hudl', 'sportscode', 'webVtt']}
            viewModel={viewModel}
            disabled={timedCount === 0}
          />
          {report.sets.some(set => listTappedRallies(set).length > 0) && (
            <Button
              tone={timedCount === 0 ? 'amber' : 'outline'}
              label={translate('sending.alignment.title')}
              onPress={() => setAlignment('open')}
            />
          )}
          {alignment === 'done' && (
            <Notice message={translate('sending.alignment.done')} />
          )}
        </Panel>
      }
    />
  );
}
