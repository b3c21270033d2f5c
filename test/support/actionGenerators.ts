import {BARE_POINT_CAUSES} from 'types/events';
import {RULE_PRESET_IDS} from 'types/match';
import {
  OPPONENT_ID,
  OUTCOMES,
  PASS_RATINGS,
  TEAMS,
  UNKNOWN_PLAYER_ID,
} from 'types/rally';
import {SIDES} from 'types/set';
import {createRally} from 'operations/actions/rallyActions';
import {isOutcomePossible, setRallyOutcome} from 'rules/outcomes';
import {RULE_PRESETS} from 'rules/presets';
import {analyzeRallyEntry} from 'rules/rally/analyzeRally';
import {listKindOptions} from 'rules/rally/annotations';
import {createTouch} from 'rules/rally/touches';
import {
  BACK_ROW_ZONES,
  FRONT_ROW_ZONES,
  getPlayerInZone,
  LINEUP_SIZE,
  ROTATIONS,
} from 'rules/rotation';
import {findOpenRally, isRallyEntry} from 'rules/selectors';
import {extractSetSetup} from 'rules/setSetup';

import {getPlayerId, TEST_PLAYERS, TEST_SETUP} from './matches';

const LIBERO_IDS = [3, 18].map(getPlayerId);
const REGULAR_IDS = TEST_PLAYERS.map(({id}) => id).filter(
  id => !LIBERO_IDS.includes(id),
);

const drawInteger = (random, min, max) =>
  Math.floor(random.drawBetween(min, max + 1));

const drawItem = (random, items) =>
  items[drawInteger(random, 0, items.length - 1)];

function drawDistinctItems(random, items, count) {
  const remaining = [...items];
  return Array.from(
    {length: count},
    () => remaining.splice(drawInteger(random, 0, remaining.length - 1), 1)[0],
  );
}

const drawSpot = random => ({
  x: drawInteger(random, -10, 110) / 100,
  y: drawInteger(random, 0, 110) / 100,
});

const drawServe = random => ({
  rotation: drawItem(random, ROTATIONS),
  servingTeam: drawItem(random, TEAMS),
});

export function drawSetSetup(random, rules) {
  const lineup = drawDistinctItems(random, REGULAR_IDS, LINEUP_SIZE);
  const liberoCount = random.drawBoolean(0.85)
    ? drawInteger(random, 1, rules.liberoLimit)
    : 0;
  return {
    lineup,
    startRotation: drawItem(random, ROTATIONS),
    liberoIds: LIBERO_IDS.slice(0, liberoCount),
    liberoForIds:
      liberoCount > 0 && random.drawBoolean(0.7) ? [lineup[2], lineup[5]] : [],
    setterIds: TEST_SETUP.setterIds,
    firstServer: drawItem(random, TEAMS),
    ourSide: drawItem(random, SIDES),
  };
}

function drawTap(random, snapshot, {liberoIds}) {
  return random.drawWeighted([
    [{playerId: drawItem(random, [...snapshot.lineup, ...liberoIds])}, 28],
    [{playerId: OPPONENT_ID}, 8],
    [{playerId: OPPONENT_ID, override: 'freeball'}, 1],
    [{playerId: OPPONENT_ID, override: 'block'}, 1],
    [{playerId: UNKNOWN_PLAYER_ID}, 2],
  ]);
}

const drawOutcome = (random, rally) =>
  random.drawBoolean(0.03)
    ? 'replay'
    : drawItem(
        random,
        OUTCOMES.filter(outcome => isOutcomePossible(outcome, rally)),
      );

/** `rally` with new taps and a new outcome. */
function redrawRally(random, rally, snapshot, setLog) {
  const touches = Array.from({length: drawInteger(random, 0, 6)}, () => {
    const {playerId, override} = drawTap(random, snapshot, setLog);
    return createTouch(playerId, override);
  });
  const tappedRally = {...rally, touches};
  return setRallyOutcome(tappedRally, drawOutcome(random, tappedRally));
}

function drawRallyEntry(random, state) {
  const set = drawItem(random, state.sets);
  return {set, entry: drawItem(random, set.entries.filter(isRallyEntry))};
}

function drawTouchAnnotation({random, state}) {
  const {set, entry} = drawRallyEntry(random, state);
  if (entry === undefined) {
    return null;
  }
  const {touches} = analyzeRallyEntry(entry, set.log, state.log.match.rules);
  const touch = drawItem(random, touches);
  const identity =
    touch.team === 'us'
      ? {playerId: drawItem(random, entry.before.lineup)}
      : {opponentNumber: drawInteger(random, 0, 99)};
  const override = drawItem(random, listKindOptions(entry.event, touch));
  return {
    rallyId: entry.event.id,
    targetIndex: touches.indexOf(touch),
    changes:
      touch.touchIndex !== null && random.drawBoolean(0.7)
        ? {override}
        : identity,
  };
}

function drawSubstitution({random, set}) {
  const {lineup, substitutions} = set.current;
  const previous = substitutions.at(-1);
  if (previous && random.drawBoolean(0.4)) {
    return {outId: previous.inId, inId: previous.outId, injury: false};
  }
  const injury = random.drawBoolean(0.15);
  const candidateIds = injury ? [...REGULAR_IDS, ...LIBERO_IDS] : REGULAR_IDS;
  const benchIds = candidateIds.filter(id => !lineup.includes(id));
  return {
    outId: drawItem(random, lineup),
    inId: drawItem(random, benchIds),
    injury,
  };
}

function drawLiberoChange({random, set}) {
  const {lineup, rotation} = set.current;
  const drawPlayerId = zones =>
    getPlayerInZone(lineup, rotation, drawItem(random, zones));
  return set.log.liberoIds.length === 0
    ? null
    : {
        liberoId: drawItem(random, set.log.liberoIds),
        replacedId: random.drawBoolean(0.8)
          ? drawPlayerId(BACK_ROW_ZONES)
          : null,
        alternateId: random.drawBoolean(0.3)
          ? drawPlayerId(FRONT_ROW_ZONES)
          : undefined,
      };
}

function drawSkippedSet({random, state}) {
  const winner = drawItem(random, TEAMS);
  const losingScore = drawInteger(random, 0, 23);
  return {
    setup: drawSetSetup(random, state.log.match.rules),
    winner,
    score: random.drawBoolean(0.5)
      ? {us: losingScore, them: losingScore, [winner]: 25}
      : null,
  };
}

function drawMatchChanges({random, state}) {
  const {endingsOnly, switchSides} = state.log.match;
  return {
    changes: random.drawWeighted([
      [{endingsOnly: !endingsOnly}, endingsOnly ? 30 : 10],
      [{rules: RULE_PRESETS[drawItem(random, RULE_PRESET_IDS)]}, 6],
      [{switchSides: !switchSides}, 3],
      [{endedManually: true}, 1],
    ]),
  };
}

function drawReplacement({random, state}) {
  const {set, entry} = drawRallyEntry(random, state);
  return entry
    ? {event: redrawRally(random, entry.event, entry.before, set.log)}
    : null;
}

function drawInsertion({random, state, createId}) {
  const {log, entries, current} = drawItem(random, state.sets);
  const eventIndex = drawInteger(random, 0, entries.length);
  const snapshot = entries[eventIndex]?.before ?? current;
  const rally = createRally(createId(), snapshot);
  return {
    setIndex: log.index,
    eventIndex,
    event: redrawRally(random, rally, snapshot, log),
  };
}

function drawDeletion({random, state}) {
  const event = drawItem(random, drawItem(random, state.sets).log.events);
  return event ? {eventId: event.id} : null;
}

function drawSetupCorrection({random, state}) {
  const {log} = drawItem(random, state.sets);
  const lineup = drawDistinctItems(random, log.lineup, LINEUP_SIZE);
  return {setIndex: log.index, setup: {...extractSetSetup(log), lineup}};
}

/**
 * For each MatchAction type, a function of `{random, state, set, createId}`, where `set` is the
 * last set. It returns the action's other fields, or null when the state offers no target.
 */
export const ACTION_GENERATORS = {
  recordTouch: ({random, set}) => drawTap(random, set.current, set.log),
  recordOutcome: ({random, set}) => ({
    outcome: drawOutcome(
      random,
      findOpenRally(set) ?? {servingTeam: set.current.servingTeam, touches: []},
    ),
  }),
  ratePass: ({random}) => ({rating: drawItem(random, [...PASS_RATINGS, null])}),
  markSpot: ({random}) => ({spot: drawSpot(random)}),
  toggleSentFree: () => ({}),
  annotateTouch: drawTouchAnnotation,
  substitutePlayer: drawSubstitution,
  recordTimeout: ({random}) => ({team: drawItem(random, TEAMS)}),
  changeLibero: drawLiberoChange,
  fixRotation: ({random}) => drawServe(random),
  awardPoint: ({random}) => ({
    pointTo: drawItem(random, TEAMS),
    cause: drawItem(random, BARE_POINT_CAUSES),
  }),
  adjustScore: ({random, set: {current}}) => ({
    usScore: Math.max(0, current.usScore + drawInteger(random, -1, 3)),
    themScore: Math.max(0, current.themScore + drawInteger(random, -1, 3)),
    ...drawServe(random),
  }),
  endSet: ({random}) => ({winner: drawItem(random, [...TEAMS, null])}),
  startSet: ({random, state}) => ({
    setup: drawSetSetup(random, state.log.match.rules),
  }),
  skipSet: drawSkippedSet,
  startVideoClock: () => ({}),
  updateMatch: drawMatchChanges,
  replaceEvent: drawReplacement,
  insertEvent: drawInsertion,
  deleteEvent: drawDeletion,
  correctSetSetup: drawSetupCorrection,
  rerotateSet: ({random, state}) => ({
    setIndex: drawItem(random, state.sets).log.index,
  }),
};
