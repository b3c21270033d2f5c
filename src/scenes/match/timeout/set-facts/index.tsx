import type {ReactElement} from 'react';
import {View} from 'react-native';

import {Notice} from 'components/Notice';
import {Text} from 'components/Text';
import {useMatchState, type OpenMatch} from 'context/match';
import {formatScore} from 'formatting/numbers';
import {translate} from 'i18n';
import {FactCard} from 'scenes/match/timeout/fact-card';

import {useStyles} from './styles';

/** The timeout card's facts for a finished set, shown beside the next line-up. */
export function SetFacts({
  recorder,
  players,
  setIndex,
}: OpenMatch & {setIndex: number}): ReactElement {
  const styles = useStyles();
  const {sets, log} = useMatchState(recorder);
  const set = sets[setIndex];
  const setNumber = setIndex + 1;
  if (!set?.log.recorded) {
    return <Notice message={translate('timeout.unrecordedSet', {setNumber})} />;
  }
  return (
    <View style={styles.section}>
      <Text role="heading" variant="heading" style={styles.heading}>
        {translate(`timeout.setResult.${set.winner ?? 'nobody'}`, {
          setNumber,
          score: formatScore(set.current.usScore, set.current.themScore),
        })}
      </Text>
      <FactCard set={set} rules={log.match.rules} players={players} />
    </View>
  );
}
