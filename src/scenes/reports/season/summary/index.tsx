import Funnel from 'lucide-react-native/icons/funnel';
import Share from 'lucide-react-native/icons/share';
import Users from 'lucide-react-native/icons/users';
import type {ReactElement} from 'react';
import {View} from 'react-native';

import {Button} from 'components/Button';
import {Text} from 'components/Text';
import {formatPlayer} from 'formatting/names';
import {
  describeRecord,
  describeRecordScope,
  formatRecord,
} from 'formatting/seasonReport';
import {translate} from 'i18n';
import type {Report} from 'stats/report';

import {useStyles} from './styles';
import {useSummaryViewModel} from './useSummaryViewModel';

interface SeasonSummaryProps {
  report: Report;
  onOpenFilterForm: () => void;
}

/** The record and the season report's actions. */
export function SeasonSummary({
  report,
  onOpenFilterForm,
}: SeasonSummaryProps): ReactElement {
  const styles = useStyles();
  const viewModel = useSummaryViewModel(report);
  const {record, isPlayerListOpen} = viewModel;
  return (
    <>
      <View style={styles.summary}>
        <View accessible style={styles.record}>
          <Text variant="figure">{formatRecord(record)}</Text>
          <View style={styles.recordDetails}>
            <Text variant="bodyStrong">{describeRecord(record)}</Text>
            <Text variant="caption" tone="muted">
              {describeRecordScope(record)}
            </Text>
          </View>
        </View>
        <View style={styles.buttons}>
          <Button
            icon={Funnel}
            label={translate('seasonReport.filter.open')}
            onPress={onOpenFilterForm}
            style={styles.button}
          />
          <Button
            icon={Users}
            tone={isPlayerListOpen ? 'light' : 'dark'}
            label={translate('seasonReport.players')}
            aria-expanded={isPlayerListOpen}
            onPress={viewModel.onTogglePlayerList}
            style={styles.button}
          />
          <Button
            icon={Share}
            label={translate('seasonReport.export')}
            onPress={viewModel.onExport}
            style={styles.button}
          />
        </View>
      </View>
      {isPlayerListOpen && (
        <View
          role="group"
          aria-label={translate('seasonReport.playerPages')}
          style={styles.buttons}>
          {report.players.map(player => (
            <Button
              key={player.id}
              tone="outline"
              label={formatPlayer(player)}
              onPress={() => viewModel.onOpenPlayer(player.id)}
              style={styles.playerButton}
            />
          ))}
        </View>
      )}
    </>
  );
}
