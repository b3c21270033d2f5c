import type {ReactElement} from 'react';
import {View} from 'react-native';

import {ChoiceGroup} from 'components/ChoiceGroup';
import {ConfirmDialog} from 'components/ConfirmDialog';
import {Stepper} from 'components/Stepper';
import {Text} from 'components/Text';
import {FormTextField} from 'components/TextField/FormTextField';
import {Toggle} from 'components/Toggle';
import {usePlayersById} from 'context/match';
import {formatScore} from 'formatting/numbers';
import {describeRally} from 'formatting/rallies';
import {translate} from 'i18n';
import {useStyles} from 'scenes/export/styles';

import {
  useVideoAlignmentViewModel,
  type VideoAlignmentProps,
} from './useVideoAlignmentViewModel';

const TIME_PARTS = ['hours', 'minutes', 'seconds'] as const;

export function VideoAlignmentDialog({
  onDismiss,
  ...props
}: VideoAlignmentProps & {onDismiss: () => void}): ReactElement {
  const styles = useStyles();
  const playersById = usePlayersById(props.report.players);
  const viewModel = useVideoAlignmentViewModel(props);
  const {sets, rallies, rallyIndex} = viewModel;
  const rally = rallies[rallyIndex];
  return (
    <ConfirmDialog
      title={translate('sending.alignment.title')}
      message={translate('sending.alignment.message')}
      confirmLabel={translate('sending.alignment.confirm')}
      onConfirm={viewModel.onConfirm}
      onDismiss={onDismiss}>
      <View style={styles.timeFields}>
        {TIME_PARTS.map(name => (
          <View key={name} style={styles.timeField}>
            <FormTextField
              control={viewModel.control}
              name={name}
              label={translate(`sending.alignment.${name}`)}
              placeholder="0"
              keyboardType="number-pad"
              maxLength={4}
            />
          </View>
        ))}
      </View>
      {sets.length > 1 && (
        <ChoiceGroup
          label={translate('sending.alignment.set')}
          options={sets.map(({state}, index) => ({
            value: index,
            label: String(state.log.index + 1),
          }))}
          value={viewModel.setChoiceIndex}
          onSelect={viewModel.onSelectSet}
        />
      )}
      <Stepper
        label={translate('sending.alignment.rally')}
        value={rallyIndex + 1}
        min={1}
        max={rallies.length}
        onChange={number => viewModel.onSelectRally(number - 1)}
      />
      {rally && (
        <Text variant="bodyStrong" tone="gold">
          {translate('sending.alignment.rallySummary', {
            score: formatScore(
              rally.entry.after.usScore,
              rally.entry.after.themScore,
            ),
            rally: describeRally(rally.analysis, playersById),
          })}
        </Text>
      )}
      {sets.length > 1 && (
        <Toggle
          label={translate('sending.alignment.setOnly')}
          hint={translate('sending.alignment.setOnlyHint')}
          value={viewModel.isSetOnly}
          onChange={viewModel.onChangeSetOnly}
        />
      )}
    </ConfirmDialog>
  );
}
