import Circle from 'lucide-react-native/icons/circle';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import type {ReactElement} from 'react';
import {View} from 'react-native';

import {RULE_PRESET_IDS, type MatchRules, type RulePresetId} from 'types/match';
import {ListRow} from 'components/ListRow';
import {colors} from 'configuration/colors';
import {joinDetails} from 'formatting/details';
import {translate} from 'i18n';
import {RULE_PRESETS} from 'rules/presets';
import {useTokens} from 'theme';

import {useStyles} from './styles';

interface PresetPickerProps {
  value: RulePresetId;
  onChange: (presetId: RulePresetId) => void;
}

function describeRules(rules: MatchRules): string {
  return joinDetails([
    translate('season.preset.substitutions', {limit: rules.substitutionLimit}),
    translate(`season.preset.reentry.${rules.reentry}`),
    translate('season.preset.liberos', {count: rules.liberoLimit}),
    translate(
      rules.liberoServes
        ? 'season.preset.liberoServes'
        : 'season.preset.liberoDoesNotServe',
    ),
    rules.sideChangeScore === null
      ? translate('season.preset.noSideChange')
      : '',
  ]);
}

export function PresetPicker({
  value,
  onChange,
}: PresetPickerProps): ReactElement {
  const styles = useStyles();
  const {iconSize} = useTokens();
  return (
    <View
      role="radiogroup"
      aria-label={translate('season.form.rules')}
      style={styles.options}>
      {RULE_PRESET_IDS.map(presetId => {
        const isSelected = presetId === value;
        const Icon = isSelected ? CircleCheck : Circle;
        return (
          <ListRow
            key={presetId}
            role="radio"
            aria-checked={isSelected}
            title={translate(`volleyball.presets.${presetId}`)}
            subtitle={describeRules(RULE_PRESETS[presetId])}
            trailing={
              <Icon
                size={iconSize + 4}
                color={isSelected ? colors.text : colors.textHint}
                aria-hidden
              />
            }
            onPress={() => onChange(presetId)}
            style={isSelected && styles.selectedOption}
          />
        );
      })}
    </View>
  );
}
