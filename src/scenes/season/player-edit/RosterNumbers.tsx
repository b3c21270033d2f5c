import type {ReactElement} from 'react';
import {View} from 'react-native';

import type {Player} from 'types/player';
import {JerseyBadge} from 'components/JerseyBadge';
import {Panel} from 'components/Panel';
import {translate} from 'i18n';

import {useStyles} from './styles';

export function RosterNumbers({
  players,
}: {
  players: readonly Player[];
}): ReactElement {
  const styles = useStyles();
  return (
    <Panel title={translate('roster.form.numbersInUse')}>
      <View style={styles.jerseys}>
        {players.map(({id, jersey, positions}) => (
          <JerseyBadge
            key={id}
            jersey={jersey}
            isLibero={positions.includes('L')}
          />
        ))}
      </View>
    </Panel>
  );
}
