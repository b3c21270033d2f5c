import type {ReactElement} from 'react';
import {View} from 'react-native';

import type {PlayersById} from 'types/player';
import type {SetLog} from 'types/set';
import {CourtGrid} from 'components/CourtGrid';
import {JerseyBadge} from 'components/JerseyBadge';
import {MaxFontScaleContext, Text} from 'components/Text';
import {getShortName} from 'formatting/names';
import {getPlayerInZone} from 'rules/rotation';

import {useStyles} from './styles';

/** The court has a fixed height. */
const MAX_FONT_SCALE = 1.3;

interface StartingCourtProps {
  set: SetLog;
  playersById: PlayersById;
}

/** Where the starting six stood for the set's first rally. */
export function StartingCourt({
  set: {lineup, startRotation},
  playersById,
}: StartingCourtProps): ReactElement {
  const styles = useStyles();
  const renderZone = (zone: number): ReactElement | undefined => {
    const player = playersById.get(
      getPlayerInZone(lineup, startRotation, zone),
    );
    return (
      player && (
        <View style={styles.zone}>
          <JerseyBadge jersey={player.jersey} />
          <Text variant="caption" numberOfLines={1} style={styles.zoneName}>
            {getShortName(player)}
          </Text>
        </View>
      )
    );
  };
  return (
    <MaxFontScaleContext value={MAX_FONT_SCALE}>
      <CourtGrid renderZone={renderZone} style={styles.court} />
    </MaxFontScaleContext>
  );
}
