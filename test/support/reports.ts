import {formatCell} from 'formatting/tables/reportTable';

import {buildTestReport, playEvents, startTestMatch} from './matches';

/** Plays each rally from rotation 1 with `servingTeam` to serve, whoever won the one before. */
export function playInRotationOne(recorder, servingTeam, ...rallies) {
  for (const rally of rallies) {
    recorder.dispatch({type: 'fixRotation', rotation: 1, servingTeam});
    playEvents(recorder, rally);
  }
  return recorder;
}

export const buildReceivingReport = (...rallies) =>
  buildTestReport(playInRotationOne(startTestMatch(), 'them', ...rallies));

export const buildServingReport = (...rallies) =>
  buildTestReport(playInRotationOne(startTestMatch(), 'us', ...rallies));

export const repeatRally = (count, rally) => Array(count).fill(rally);

export function markLatestSpot(recorder, x, y) {
  recorder.dispatch({type: 'markSpot', spot: {x, y}});
  return recorder;
}

/** Tags the opponent's last touch in the latest rally. */
export function tagLatestOpponent(recorder, opponentNumber) {
  const {entry, analysis} = buildTestReport(recorder)
    .sets.at(-1)
    .rallies.at(-1);
  recorder.dispatch({
    type: 'annotateTouch',
    rallyId: entry.event.id,
    targetIndex: analysis.touches.findLastIndex(({team}) => team === 'them'),
    changes: {opponentNumber},
  });
  return recorder;
}

export const listRowLabels = ({rows, footerRows}) =>
  [...rows, ...footerRows].map(({label}) => label);

export function getCell({columns, rows, footerRows}, rowLabel, columnId) {
  const row = [...rows, ...footerRows].find(({label}) => label === rowLabel);
  return row.cells[columns.findIndex(({id}) => id === columnId)];
}

/** A cell's text after its counts, such as "6 of 10, 60%". */
export const getCellText = (table, rowLabel, columnId) =>
  formatCell(getCell(table, rowLabel, columnId));
