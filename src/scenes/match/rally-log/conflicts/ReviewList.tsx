import type {ReactElement} from 'react';
import {View} from 'react-native';

import {Button} from 'components/Button';
import {Text} from 'components/Text';
import {useRuntime} from 'context/services';
import {describeConflictGroup} from 'formatting/repairs';
import {translate} from 'i18n';
import {groupConflicts} from 'rules/conflictGroups';
import type {RallyLogViewModel} from 'scenes/match/rally-log/useRallyLogViewModel';

import {listFixes, listUnfinishedSetFixes, type Fix} from './listFixes';
import {useStyles} from './styles';

interface ReviewCardProps {
  title: string;
  message: string;
  fixes: Fix[];
}

function ReviewCard({title, message, fixes}: ReviewCardProps): ReactElement {
  const styles = useStyles();
  return (
    <View style={[styles.frame, styles.card]}>
      <Text role="heading" variant="heading" tone="warning">
        {title}
      </Text>
      <Text>{message}</Text>
      <View style={styles.fixes}>
        {fixes.map(({name, start}, index) => (
          <Button
            key={name}
            tone={index === 0 ? 'amber' : 'outline'}
            label={translate(`rallyLog.conflicts.fixes.${name}`)}
            onPress={() => start()}
            style={styles.fix}
          />
        ))}
      </View>
    </View>
  );
}

/** Every conflict of the match with its fixes, as siblings for a parent that sets their gap. */
export function ReviewList({
  viewModel,
}: {
  viewModel: RallyLogViewModel;
}): ReactElement {
  const {ids} = useRuntime();
  const {match, conflicts, canResume, commands} = viewModel;
  const lastSet = match.state.sets.at(-1);
  return (
    <>
      {groupConflicts(match.state, conflicts).map(group => (
        <ReviewCard
          key={`${group.set.log.id}-${group.code}`}
          title={translate('rallyLog.conflicts.heading', {
            number: group.set.log.index + 1,
            flag: translate(`rallyLog.conflicts.flags.${group.code}`),
          })}
          message={describeConflictGroup(group)}
          fixes={listFixes(group, commands, ids)}
        />
      ))}
      {canResume && (
        <ReviewCard
          title={translate('rallyLog.ended.title')}
          message={translate('rallyLog.ended.message')}
          fixes={[
            {name: 'resumeMatch', start: commands.resumeMatch},
            ...(lastSet?.status === 'live'
              ? listUnfinishedSetFixes(lastSet, commands)
              : []),
          ]}
        />
      )}
    </>
  );
}
