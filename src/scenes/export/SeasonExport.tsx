import {useNavigation} from '@react-navigation/native';
import {useMemo, type ReactElement} from 'react';

import {EmptyState} from 'components/EmptyState';
import {Screen} from 'components/Screen';
import {listSharedNames} from 'formatting/seasonReport';
import {joinDetails} from 'formatting/details';
import {translate} from 'i18n';
import type {AnalyzedMatches} from 'operations/seasonReport';
import type {ExportSettings} from 'operations/sending/settings';
import {UnreadableMatchesNotice} from 'scenes/shared/UnreadableMatchesNotice';
import {buildSeasonReport, type SeasonRoster} from 'stats/report';

import {ExportScreen} from './ExportScreen';
import {useExportViewModel} from './useExportViewModel';

interface SeasonExportProps extends AnalyzedMatches {
  roster: SeasonRoster;
  settings: ExportSettings;
}

export function SeasonExport({
  roster,
  matches,
  unreadableMatches,
  settings,
}: SeasonExportProps): ReactElement {
  const navigation = useNavigation();
  const report = useMemo(
    () => buildSeasonReport(roster, matches),
    [roster, matches],
  );
  const viewModel = useExportViewModel(report, settings);
  const notice = <UnreadableMatchesNotice matches={unreadableMatches} />;
  if (matches.length === 0) {
    return (
      <Screen title={translate('sending.title')} onBack={navigation.goBack}>
        {notice}
        <EmptyState
          title={translate('sending.empty.title')}
          hint={translate('sending.empty.hint')}
        />
      </Screen>
    );
  }
  return (
    <ExportScreen
      report={report}
      subtitle={joinDetails([
        translate('reports.basis.matches', {count: matches.length}),
        ...listSharedNames(matches),
      ])}
      viewModel={viewModel}
      notice={notice}
    />
  );
}
