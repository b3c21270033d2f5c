import {UNKNOWN_PLAYER_ID} from 'types/rally';
import {analyzeRallyEntry} from 'rules/rally/analyzeRally';
import {findLatestRallyEntry} from 'rules/selectors';

import {
  buildTestReport,
  getLastSet,
  playEvents,
  startTestMatch,
  TEST_PLAYERS,
} from './matches';

export const getJerseyNumber = playerId =>
  TEST_PLAYERS.find(({id}) => id === playerId)?.number ?? null;

/** A new match in which `taps`, in replay notation, is the first rally. */
export const playRally = (firstServer, taps, {setup = {}, ...options} = {}) =>
  playEvents(
    startTestMatch({...options, setup: {firstServer, ...setup}}),
    taps,
  );

export function getLatestRally(recorder) {
  const set = getLastSet(recorder);
  const entry = findLatestRallyEntry(set);
  const {rules} = recorder.getState().log.match;
  return {
    rally: entry.event,
    analysis: analyzeRallyEntry(entry, set.log, rules),
  };
}

/** The latest rally's kinds, such as '(serve), pass, set, attack'. Parentheses mark an implied touch. */
export const formatKinds = recorder =>
  getLatestRally(recorder)
    .analysis.touches.map(({kind, touchIndex}) =>
      touchIndex === null ? `(${kind})` : kind,
    )
    .join(', ');

const listRatings = (prefix, {byRating}) =>
  Object.entries(byRating).map(([rating, count]) => [prefix + rating, count]);

const listPlayerCredits = counts => [
  ['SrvAtt', counts.serveAttempts],
  ['SA', counts.aces],
  ['SE', counts.serveErrors],
  ...listRatings('sr', counts.serveRatings),
  ['Rec', counts.receptions],
  ['RE', counts.receptionErrors],
  ...listRatings('pr', counts.passRatings),
  ['D', counts.digs],
  ['DigErr', counts.digErrors],
  ['SetAtt', counts.setAttempts],
  ['A', counts.assists],
  ['BHE', counts.ballHandlingErrors],
  ['TA', counts.attack.attempts],
  ['K', counts.attack.kills],
  ['E', counts.attack.errors],
  ['BS', counts.soloBlocks],
  ['BA', counts.blockAssists],
  ['BE', counts.blockErrors],
];

const listOpponentCredits = ({boxScore: {opponent}, totals}) => [
  ['SA', opponent.aces],
  ['SE', opponent.serveErrors],
  ['RE', opponent.receptionErrors],
  ['TA', opponent.attack.attempts],
  ['K', opponent.attack.kills],
  ['E', opponent.attack.errors],
  ['Blk', opponent.soloBlocks],
  ['Unk', totals.points.them.unknown],
];

const formatCounts = credits =>
  credits
    .filter(([, count]) => count > 0)
    .map(([label, count]) => (count === 1 ? label : `${count} ${label}`))
    .join(', ');

/** The match's credits in order of first touch, such as '3: Rec, pr2; 5: SetAtt, A; 12: TA, K; Opp: TA'. */
export function formatCredits(recorder, getPlayerLabel = getJerseyNumber) {
  const report = buildTestReport(recorder);
  const playerRows = Object.entries(report.totals.players).map(
    ([playerId, counts]) => [
      playerId === UNKNOWN_PLAYER_ID ? 'Team' : getPlayerLabel(playerId),
      formatCounts(listPlayerCredits(counts)),
    ],
  );
  return [...playerRows, ['Opp', formatCounts(listOpponentCredits(report))]]
    .filter(([, text]) => text !== '')
    .map(([label, text]) => `${label}: ${text}`)
    .join('; ');
}
