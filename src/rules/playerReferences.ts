import type {SetEvent} from 'types/events';
import type {MatchLog} from 'types/match';
import {IMPLIED_SERVER_ID, OPPONENT_ID, UNKNOWN_PLAYER_ID} from 'types/rally';

type PlayerIdMapper = (playerId: string) => string;

export function isRosterPlayerId(playerId: string): boolean {
  return (
    playerId !== OPPONENT_ID &&
    playerId !== UNKNOWN_PLAYER_ID &&
    playerId !== IMPLIED_SERVER_ID
  );
}

function mapEventPlayerIds(event: SetEvent, mapId: PlayerIdMapper): SetEvent {
  switch (event.type) {
    case 'rally':
      return {
        ...event,
        touches: event.touches.map(touch =>
          isRosterPlayerId(touch.playerId)
            ? {...touch, playerId: mapId(touch.playerId)}
            : touch,
        ),
      };
    case 'substitution':
      return {...event, outId: mapId(event.outId), inId: mapId(event.inId)};
    case 'liberoChange':
      return {
        ...event,
        liberoId: mapId(event.liberoId),
        replacedId: event.replacedId === null ? null : mapId(event.replacedId),
        liberoForIds: event.liberoForIds.map(mapId),
      };
    case 'timeout':
    case 'rotationFix':
    case 'barePoint':
    case 'scoreAdjustment':
    case 'setEnd':
      return event;
  }
}

/** Replaces every roster player's id in the line-ups and events of `log`. */
export function mapPlayerIds(log: MatchLog, mapId: PlayerIdMapper): MatchLog {
  return {
    match: log.match,
    sets: log.sets.map(set => ({
      ...set,
      lineup: set.lineup.map(mapId),
      liberoIds: set.liberoIds.map(mapId),
      liberoForIds: set.liberoForIds.map(mapId),
      setterIds: set.setterIds.map(mapId),
      events: set.events.map(event => mapEventPlayerIds(event, mapId)),
    })),
  };
}
