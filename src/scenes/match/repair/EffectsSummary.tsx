import type {ReactElement} from 'react';
import {View} from 'react-native';

import type {Team} from 'types/rally';
import {Notice} from 'components/Notice';
import {Text} from 'components/Text';
import {
  describeConflictGroup,
  describeResultEffects,
  describeScoreEffect,
} from 'formatting/repairs';
import {translate} from 'i18n';
import {groupConflicts} from 'rules/conflictGroups';
import type {RepairEffects} from 'rules/repairEffects';

import {useStyles} from './styles';

interface EffectsSummaryProps {
  effects: RepairEffects;
  teamNames: Record<Team, string>;
}

export function EffectsSummary({
  effects,
  teamNames,
}: EffectsSummaryProps): ReactElement {
  const styles = useStyles();
  const {after, newConflicts, resolvedConflictCount} = effects;
  return (
    <>
      <View aria-live="polite" collapsable={false} style={styles.summary}>
        <Text variant="label" tone="muted">
          {translate('rallyLog.effects.title')}
        </Text>
        <Text variant="bodyStrong">{describeScoreEffect(effects)}</Text>
        {describeResultEffects(effects, teamNames).map(sentence => (
          <Text key={sentence} variant="bodyStrong" tone="gold">
            {sentence}
          </Text>
        ))}
        {resolvedConflictCount > 0 && (
          <Text variant="bodyStrong" tone="positive">
            {translate('rallyLog.effects.resolved', {
              count: resolvedConflictCount,
            })}
          </Text>
        )}
      </View>
      {groupConflicts(after, newConflicts).map(group => (
        <Notice
          key={`${group.set.log.id}-${group.code}`}
          tone="warning"
          title={translate('rallyLog.effects.newConflict')}
          message={describeConflictGroup(group)}
        />
      ))}
      {newConflicts.length > 0 && (
        <Text variant="caption" tone="muted">
          {translate('rallyLog.effects.newConflictHint')}
        </Text>
      )}
    </>
  );
}
