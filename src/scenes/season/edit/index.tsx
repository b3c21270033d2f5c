import Trash from 'lucide-react-native/icons/trash';
import type {ReactElement} from 'react';
import {Controller} from 'react-hook-form';
import {View} from 'react-native';

import {Button} from 'components/Button';
import {ConfirmDialog} from 'components/ConfirmDialog';
import {IconButton} from 'components/IconButton';
import {Panel} from 'components/Panel';
import {FormTextField} from 'components/TextField/FormTextField';
import {translate} from 'i18n';
import type {SeasonListItem} from 'repositories';
import type {SceneProps} from 'scenes/routes';
import {FormScreen} from 'components/FormScreen';
import {QueryScene} from 'scenes/shared/QueryContent';

import {PresetPicker} from './preset-picker';
import {useStyles} from './styles';
import {
  useEditedSeasonQuery,
  useSeasonEditViewModel,
} from './useSeasonEditViewModel';

function SeasonForm({season}: {season?: SeasonListItem}): ReactElement {
  const styles = useStyles();
  const viewModel = useSeasonEditViewModel(season);
  const {control, setFocus} = viewModel.form;
  const deleteDialog = season && viewModel.isDeleteDialogOpen && (
    <ConfirmDialog
      title={translate('season.deletion.title', {name: season.name})}
      message={translate('season.deletion.message', {count: season.matchCount})}
      confirmLabel={translate('common.delete')}
      onConfirm={() => viewModel.onConfirmDelete(season.id)}
      onDismiss={viewModel.onCancelDelete}
    />
  );
  return (
    <FormScreen
      title={translate(season ? 'season.edit' : 'home.newSeason')}
      onBack={viewModel.onBack}
      dialog={viewModel.discardDialog ?? deleteDialog}
      actions={
        season && (
          <IconButton
            icon={Trash}
            label={translate('season.deletion.open')}
            onPress={viewModel.onRequestDelete}
          />
        )
      }
      failureMessage={viewModel.failureMessage}
      submitButtons={
        <Button
          tone="accent"
          label={translate('common.save')}
          disabled={viewModel.isSaveDisabled}
          onPress={viewModel.onSave}
          style={styles.saveButton}
        />
      }>
      <View style={styles.panels}>
        <Panel title={translate('season.form.details')} style={styles.panel}>
          <FormTextField
            control={control}
            name="name"
            label={translate('season.form.name')}
            placeholder={translate('season.form.namePlaceholder')}
            autoFocus={season === undefined}
            enterKeyHint="next"
            submitBehavior="submit"
            onSubmitEditing={() => setFocus('teamName')}
          />
          <FormTextField
            control={control}
            name="teamName"
            label={translate('season.form.teamName')}
            hint={translate('season.form.teamNameHint')}
            autoCapitalize="words"
            enterKeyHint="done"
          />
          <FormTextField
            control={control}
            name="year"
            label={translate('season.form.year')}
            inputMode="numeric"
            enterKeyHint="done"
          />
        </Panel>
        <Panel
          title={translate('season.form.rules')}
          hint={translate('season.form.rulesHint')}
          style={styles.panel}>
          <Controller
            control={control}
            name="rulePresetId"
            render={({field}) => (
              <PresetPicker value={field.value} onChange={field.onChange} />
            )}
          />
        </Panel>
      </View>
    </FormScreen>
  );
}

function StoredSeasonForm({seasonId}: {seasonId: string}): ReactElement {
  return (
    <QueryScene query={useEditedSeasonQuery(seasonId)}>
      {season => <SeasonForm season={season} />}
    </QueryScene>
  );
}

export function SeasonEditScene({
  route,
}: SceneProps<'seasonEdit'>): ReactElement {
  const {seasonId} = route.params;
  return seasonId === undefined ? (
    <SeasonForm />
  ) : (
    <StoredSeasonForm seasonId={seasonId} />
  );
}
