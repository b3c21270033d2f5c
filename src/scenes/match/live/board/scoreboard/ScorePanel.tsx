import type {ReactElement} from 'react';
import {View} from 'react-native';

import type {Team} from 'types/rally';
import {Text} from 'components/Text';
import {translate} from 'i18n';

import {Score} from './Score';
import {useStyles} from './styles';
import {useTeamViewModel} from './useTeamViewModel';

export function ScorePanel({team}: {team: Team}): ReactElement {
  const styles = useStyles();
  const {name, setsWonText, timeoutsLeft, isServing} = useTeamViewModel(team);
  return (
    <View style={[styles.panel, isServing && styles.servingPanel]}>
      <View style={styles.fill}>
        <Text variant="heading" align="center" numberOfLines={3}>
          {name}
        </Text>
        <Text tone="muted" align="center">
          {setsWonText}
        </Text>
      </View>
      <Score team={team} />
      <View style={[styles.fill, styles.panelFooter]}>
        {isServing && (
          <Text
            testID={`serving-${team}`}
            variant="heading"
            tone="accent"
            align="center">
            {translate('live.serving')}
          </Text>
        )}
        <Text variant="caption" tone="muted" align="center">
          {translate('live.timeoutsLeft', {count: timeoutsLeft})}
        </Text>
      </View>
    </View>
  );
}
