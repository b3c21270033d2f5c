import type {ReactElement} from 'react';
import {View} from 'react-native';

import type {Team} from 'types/rally';
import {Button} from 'components/Button';
import {Text} from 'components/Text';
import {formatScore} from 'formatting/numbers';
import {formatSetSummaries} from 'formatting/setSummaries';
import {translate} from 'i18n';
import {useBoard} from 'scenes/match/live/board/context';
import type {SetEndView} from 'scenes/match/live/model/liveView';

import {useStyles} from './styles';

function getHeadline(
  {matchResult, setsWon, setWinner, setNumber}: SetEndView,
  teamNames: Record<Team, string>,
): string {
  if (matchResult !== null) {
    return translate(`live.setEnd.match.${matchResult}`, {
      score: formatScore(setsWon.us, setsWon.them),
    });
  }
  return setWinner === null
    ? translate('live.setEnd.noWinner', {number: setNumber})
    : translate('live.setEnd.won', {
        number: setNumber,
        team: teamNames[setWinner],
      });
}

/** Takes the court's place rather than covering the board, so the last rally can still be rated, corrected or undone. */
export function SetEndPanel({setEnd}: {setEnd: SetEndView}): ReactElement {
  const styles = useStyles();
  const {teamNames, onCommand} = useBoard();
  const isMatchOver = setEnd.matchResult !== null;
  return (
    <View style={[styles.fill, styles.setEnd]}>
      <Text
        role="alert"
        variant="figure"
        align="center"
        numberOfLines={2}
        maxFontSizeMultiplier={1}>
        {getHeadline(setEnd, teamNames)}
      </Text>
      <Text variant="heading" tone="muted" align="center">
        {formatSetSummaries(setEnd.setSummaries)}
      </Text>
      <Button
        tone="amber"
        label={translate(
          isMatchOver ? 'live.setEnd.reports' : 'live.setEnd.nextSet',
        )}
        onPress={() => onCommand(isMatchOver ? 'reports' : 'lineup')}
      />
    </View>
  );
}
