import FileInput from 'lucide-react-native/icons/file-input';
import type {ReactElement} from 'react';

import {Button} from 'components/Button';
import {Notice} from 'components/Notice';
import {Panel} from 'components/Panel';
import {SegmentedControl} from 'components/SegmentedControl';
import {Text} from 'components/Text';
import {TextField} from 'components/TextField';
import {translate} from 'i18n';
import {MAX_ROSTER_MEGABYTES} from 'imports/roster/readRoster';

import {OtherSeasons} from './OtherSeasons';
import {useStyles} from './styles';
import {
  ROSTER_SOURCES,
  type RosterImportViewModel,
} from './useRosterImportViewModel';

interface SourcePickerProps {
  seasonId: string;
  viewModel: RosterImportViewModel;
}

export function SourcePicker({
  seasonId,
  viewModel,
}: SourcePickerProps): ReactElement {
  const styles = useStyles();
  const {source} = viewModel;
  return (
    <>
      <SegmentedControl
        options={ROSTER_SOURCES.map(value => ({
          value,
          label: translate(`rosterImport.${value}.tab`),
        }))}
        value={source}
        onChange={viewModel.onSelectSource}
      />
      {source === 'paste' && (
        <TextField
          multiline
          label={translate('rosterImport.paste.label')}
          hint={translate('rosterImport.paste.hint')}
          placeholder={translate('rosterImport.paste.placeholder')}
          autoCapitalize="words"
          value={viewModel.pastedText}
          onChangeText={viewModel.onChangePastedText}
          style={styles.pasteField}
        />
      )}
      {source === 'file' && (
        <Panel>
          <Text>
            {translate('rosterImport.file.hint', {
              megabytes: MAX_ROSTER_MEGABYTES,
            })}
          </Text>
          <Button
            tone="accent"
            icon={FileInput}
            label={translate('rosterImport.file.choose')}
            disabled={viewModel.isBusy}
            onPress={viewModel.onPickFile}
          />
        </Panel>
      )}
      {source === 'season' && (
        <OtherSeasons
          seasonId={seasonId}
          onPickSeason={viewModel.onPickSeason}
        />
      )}
      <Notice message={translate('rosterImport.privacy')} />
    </>
  );
}
