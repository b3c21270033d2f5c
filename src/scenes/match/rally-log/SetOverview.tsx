import ArrowDownUp from 'lucide-react-native/icons/arrow-down-up';
import Users from 'lucide-react-native/icons/users';
import type {ReactElement} from 'react';
import {View} from 'react-native';

import type {PlayersById} from 'types/player';
import type {SetLog} from 'types/set';
import type {SetState} from 'types/state';
import {Button} from 'components/Button';
import {LogRow} from 'components/LogRow';
import {Text} from 'components/Text';
import {colors} from 'configuration/colors';
import {formatSetScore} from 'formatting/repairs';
import {joinDetails} from 'formatting/details';
import {translate} from 'i18n';
import {findLiveSet} from 'rules/selectors';
import type {RepairedMatch} from 'scenes/match/repair/useRepairedMatch';
import {useTokens} from 'theme';

import {useStyles} from './styles';
import type {RallyLogViewModel} from './useRallyLogViewModel';

function describeSetStatus(
  set: SetState,
  {state, teamNames}: RepairedMatch,
): string {
  if (set.winner !== null) {
    return translate('rallyLog.set.wonBy', {team: teamNames[set.winner]});
  }
  return translate(
    set === findLiveSet(state)
      ? 'rallyLog.set.inPlay'
      : 'rallyLog.set.noWinner',
  );
}

function formatLineup(
  {lineup, liberoIds}: SetLog,
  playersById: PlayersById,
): string {
  const formatJerseys = (playerIds: string[]): string =>
    playerIds.map(playerId => playersById.get(playerId)?.jersey).join(', ');
  if (liberoIds.length === 0) {
    return formatJerseys(lineup);
  }
  const liberos = translate('rallyLog.lineup.liberos', {
    count: liberoIds.length,
    jerseys: formatJerseys(liberoIds),
  });
  return joinDetails([formatJerseys(lineup), liberos]);
}

/** The set's score, the order of the list and the starting line-up. */
export function SetOverview({
  viewModel,
  set,
}: {
  viewModel: RallyLogViewModel;
  set: SetState;
}): ReactElement {
  const styles = useStyles();
  const {iconSize} = useTokens();
  const {match, commands, isNewestFirst, onToggleOrder} = viewModel;
  return (
    <View style={styles.stack}>
      <View style={styles.row}>
        <Text testID="log-set-score" variant="figure">
          {formatSetScore(set)}
        </Text>
        <View style={styles.rowText}>
          <Text variant="label">
            {translate('volleyball.setNumber', {number: set.log.index + 1})}
          </Text>
          <Text variant="caption" tone="muted" numberOfLines={2}>
            {describeSetStatus(set, match)}
          </Text>
        </View>
        <Button
          icon={ArrowDownUp}
          label={translate(
            isNewestFirst
              ? 'rallyLog.order.newestFirst'
              : 'rallyLog.order.oldestFirst',
          )}
          onPress={onToggleOrder}
        />
      </View>
      {set.log.recorded && (
        <LogRow
          leading={
            <Users size={iconSize} color={colors.textMuted} aria-hidden />
          }
          overline={translate('rallyLog.lineup.title')}
          title={formatLineup(set.log, match.playersById)}
          onPress={() => commands.editLineup(set)}
        />
      )}
    </View>
  );
}
