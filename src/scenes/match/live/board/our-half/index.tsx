import type {ReactElement} from 'react';
import {View, type StyleProp, type ViewStyle} from 'react-native';

import {UNKNOWN_PLAYER_ID} from 'types/rally';
import {CourtGrid} from 'components/CourtGrid';
import {
  ALONG_NET,
  FROM_NET,
  type NetEdge,
} from 'components/CourtGrid/orientation';
import {getPlayerInZone} from 'rules/rotation';
import {useLiveView} from 'scenes/match/live/board/context';
import {useOurNetEdge} from 'scenes/match/live/board/useOurNetEdge';
import {useTokens} from 'theme';

import {OpponentPads} from './OpponentPads';
import {PlayerPad} from './PlayerPad';
import {SetEndPanel} from './SetEndPanel';
import {useStyles} from './styles';

function TouchPads({netEdge}: {netEdge: NetEdge}): ReactElement {
  const styles = useStyles();
  const {isWide} = useTokens();
  const {lineup, rotation, liberoIds, setterIds, serverId, replacedPlayerId} =
    useLiveView(view => view.court);
  const renderZone = (zone: number): ReactElement => {
    const playerId = getPlayerInZone(lineup, rotation, zone);
    return (
      <PlayerPad
        playerId={playerId}
        isServing={playerId === serverId}
        isSetter={setterIds.includes(playerId)}
        isReplaced={playerId === replacedPlayerId}
      />
    );
  };
  const unknownPad = <PlayerPad playerId={UNKNOWN_PLAYER_ID} />;
  // A portrait phone has the height for only two pads beside the court.
  const isBenchFull = !isWide && liberoIds.length > 1;
  // The libero and Unknown stand beside the court in portrait, and behind it in landscape.
  return (
    <>
      <OpponentPads>
        {isBenchFull && <View style={styles.benchPads}>{unknownPad}</View>}
      </OpponentPads>
      <View
        style={[
          styles.players,
          netEdge === 'top' ? ALONG_NET.top : FROM_NET[netEdge],
        ]}>
        <CourtGrid
          netEdge={netEdge}
          renderZone={renderZone}
          style={styles.court}
        />
        <View style={styles.benchPads}>
          {!isBenchFull && unknownPad}
          {liberoIds.map(liberoId => (
            <PlayerPad
              key={liberoId}
              playerId={liberoId}
              isLibero
              isServing={liberoId === serverId}
            />
          ))}
        </View>
      </View>
    </>
  );
}

export function OurHalf({style}: {style: StyleProp<ViewStyle>}): ReactElement {
  const styles = useStyles();
  const netEdge = useOurNetEdge();
  const setEnd = useLiveView(view => view.setEnd);
  return (
    <View style={[styles.half, FROM_NET[netEdge], style]}>
      {setEnd ? (
        <SetEndPanel setEnd={setEnd} />
      ) : (
        <TouchPads netEdge={netEdge} />
      )}
    </View>
  );
}
