import {useNavigation} from '@react-navigation/native';
import type {ReactElement, ReactNode} from 'react';
import {View} from 'react-native';

import {ChoiceGroup} from 'components/ChoiceGroup';
import {ListRow} from 'components/ListRow';
import {Notice} from 'components/Notice';
import {Panel} from 'components/Panel';
import {Screen} from 'components/Screen';
import {TextField} from 'components/TextField';
import {describeSaveFailure} from 'formatting/errors';
import {translate} from 'i18n';
import type {PaperSizeId} from 'operations/sending/settings';
import type {SceneNavigation} from 'scenes/routes';
import type {Report} from 'stats/report';

import {ChoiceList} from './ChoiceList';
import {useStyles} from './styles';
import type {ExportViewModel} from './useExportViewModel';

interface ExportScreenProps {
  report: Report;
  subtitle: string;
  viewModel: ExportViewModel;
  /** Set when one match is exported, which adds the formats that cover one match only. */
  matchId?: string;
  notice?: ReactNode;
  videoPanel?: ReactNode;
  dialog?: ReactNode;
}

const PAPER_SIZE_IDS: PaperSizeId[] = ['letter', 'a4'];

export function ExportScreen({
  report,
  subtitle,
  viewModel,
  matchId,
  notice,
  videoPanel,
  dialog,
}: ExportScreenProps): ReactElement {
  const styles = useStyles();
  const navigation = useNavigation<SceneNavigation>();
  const {settings, settingsError, onChangeSettings} = viewModel;
  const {endingOnlyRallyCount} = report.totals;
  const isMatch = matchId !== undefined;
  return (
    <Screen
      title={translate('sending.title')}
      subtitle={subtitle}
      onBack={navigation.goBack}
      dialog={dialog}>
      {notice}
      {settingsError && (
        <Notice tone="error" message={describeSaveFailure(settingsError)} />
      )}
      <View style={styles.columns}>
        <View style={styles.column}>
          <Panel title={translate('sending.groups.report')}>
            <ChoiceList
              choiceIds={['mailPdf', 'sharePdf', 'print']}
              viewModel={viewModel}
            />
            <ChoiceGroup
              label={translate('sending.paper.label')}
              options={PAPER_SIZE_IDS.map(id => ({
                value: id,
                label: translate(`sending.paper.${id}`),
              }))}
              value={settings.paperSize}
              onSelect={paperSize => onChangeSettings({paperSize})}
            />
          </Panel>
          {isMatch && (
            <Panel title={translate('sending.groups.services')}>
              {endingOnlyRallyCount > 0 && (
                <Notice
                  tone="warning"
                  message={translate('sending.endingsOnly', {
                    count: endingOnlyRallyCount,
                  })}
                />
              )}
              <ChoiceList
                choiceIds={['maxPreps', 'vbgame']}
                viewModel={viewModel}
              />
              <TextField
                label={translate('sending.supplierId.label')}
                hint={translate('sending.supplierId.hint')}
                autoCapitalize="none"
                value={settings.supplierId}
                onChangeText={supplierId => onChangeSettings({supplierId})}
              />
            </Panel>
          )}
        </View>
        <View style={styles.column}>
          {videoPanel}
          <Panel title={translate('sending.groups.desktop')}>
            <ChoiceList
              choiceIds={
                isMatch
                  ? ['boxScoreCsv', 'touchesCsv', 'dataVolley']
                  : ['boxScoreCsv', 'touchesCsv']
              }
              viewModel={viewModel}
            />
          </Panel>
          {!isMatch && <Notice message={translate('sending.matchOnly')} />}
          <ListRow
            title={translate('sending.backup.title')}
            subtitle={translate('sending.backup.hint')}
            onPress={() =>
              navigation.navigate('backup', {
                seasonId: report.season.id,
                matchId,
              })
            }
          />
        </View>
      </View>
    </Screen>
  );
}
