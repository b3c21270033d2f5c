import ListOrdered from 'lucide-react-native/icons/list-ordered';
import Radio from 'lucide-react-native/icons/radio';
import Settings from 'lucide-react-native/icons/settings';
import Share from 'lucide-react-native/icons/share';
import type {ReactElement} from 'react';
import {View} from 'react-native';

import {Button} from 'components/Button';
import {IconButton} from 'components/IconButton';
import {Screen} from 'components/Screen';
import {useOpenMatchQuery, type OpenMatch} from 'context/match';
import {formatMatchDate} from 'formatting/dates';
import {joinDetails} from 'formatting/details';
import {translate} from 'i18n';
import {ReportTabs} from 'scenes/reports/tabs';
import type {SceneProps} from 'scenes/routes';
import {QueryScene} from 'scenes/shared/QueryContent';
import {ResultConflictNotice} from 'scenes/shared/ResultConflictNotice';

import {ScoreStrip} from './score-strip';
import {useStyles} from './styles';
import {useReportsViewModel} from './useReportsViewModel';

function ReportsView(openMatch: OpenMatch): ReactElement {
  const styles = useStyles();
  const viewModel = useReportsViewModel(openMatch);
  const {setIndex} = viewModel;
  const {opponent, date} = viewModel.state.log.match;
  return (
    <Screen
      title={
        setIndex === undefined
          ? translate('reports.match.title')
          : translate('reports.match.setTitle', {number: setIndex + 1})
      }
      subtitle={joinDetails([opponent, formatMatchDate(date)])}
      onBack={viewModel.onBack}
      scrolls={false}
      actions={
        <IconButton
          icon={Settings}
          label={translate('reports.match.settings')}
          onPress={viewModel.onOpenSettings}
        />
      }>
      <ReportTabs
        report={viewModel.report}
        header={
          <>
            <View style={styles.header}>
              <View style={styles.scores}>
                <ScoreStrip
                  state={viewModel.state}
                  setIndex={setIndex}
                  onSelectSet={viewModel.onSelectSet}
                />
              </View>
              <View style={styles.actions}>
                <Button
                  icon={Radio}
                  label={translate('reports.match.live')}
                  onPress={viewModel.onOpenLive}
                  style={styles.action}
                />
                <Button
                  icon={ListOrdered}
                  label={translate('reports.match.rallyLog')}
                  onPress={viewModel.onOpenRallyLog}
                  style={styles.action}
                />
                <Button
                  icon={Share}
                  label={translate('reports.match.export')}
                  onPress={viewModel.onOpenExport}
                  style={styles.action}
                />
              </View>
            </View>
            <ResultConflictNotice state={viewModel.state} />
          </>
        }
      />
    </Screen>
  );
}

export function ReportsScene({route}: SceneProps<'reports'>): ReactElement {
  return (
    <QueryScene query={useOpenMatchQuery(route.params.matchId)}>
      {openMatch => <ReportsView {...openMatch} />}
    </QueryScene>
  );
}
