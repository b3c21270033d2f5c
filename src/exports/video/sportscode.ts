import removeAccents from 'remove-accents';

import type {ClassifiedTouch} from 'types/analysis';
import type {PlayersById} from 'types/player';
import {TEAMS} from 'types/rally';
import {getMatchSource} from 'exports/shared/matchSource';
import {buildXml} from 'exports/shared/xml';
import {formatPlayerId} from 'formatting/names';
import {describeRally} from 'formatting/rallies';
import {translate} from 'i18n';
import type {Report} from 'stats/report';
import {listClips, type Clip} from 'stats/clips';

/** 16-bit channels, by serving team. */
const ROW_COLORS = {
  us: {R: 51657, G: 7453, B: 9252},
  them: {R: 514, G: 25700, B: 57825},
};

/** Sportscode does not decode XML entities, so labels avoid every character that needs one. */
function buildLabel(group: string, text: string | number): object {
  return {
    group,
    text: removeAccents(String(text))
      .replace(/\s*&\s*/g, ' and ')
      .replace(/[<>'"]/g, ''),
  };
}

type TouchLabelBuilder = (touch: ClassifiedTouch) => object;

/** A match has hundreds of touches and a few dozen distinct labels, so each is built once. */
function createTouchLabelBuilder(playersById: PlayersById): TouchLabelBuilder {
  const labels = new Map<string, object>();
  return ({kind, playerId}) => {
    const key = `${kind} ${playerId}`;
    const label =
      labels.get(key) ??
      buildLabel(
        translate('exportFiles.touchGroup', {
          kind: translate(`volleyball.kinds.${kind}`),
        }),
        formatPlayerId(playerId, playersById),
      );
    labels.set(key, label);
    return label;
  };
}

function buildInstance(
  {set, entry, analysis, startMs, endMs}: Clip,
  index: number,
  playersById: PlayersById,
  buildTouchLabel: TouchLabelBuilder,
): object {
  const {event, after} = entry;
  const ourTouches = analysis.touches.filter(
    ({team, result}) => team === 'us' && result !== 'dead',
  );
  return {
    ID: index + 1,
    start: (startMs / 1000).toFixed(1),
    end: (endMs / 1000).toFixed(1),
    code: translate(`exportFiles.phases.${event.servingTeam}`),
    label: [
      buildLabel(translate('exportFiles.columns.set'), set.index + 1),
      buildLabel(translate('exportFiles.columns.rotation'), event.rotation),
      buildLabel(
        translate('exportFiles.columns.score'),
        `${after.usScore}-${after.themScore}`,
      ),
      buildLabel(
        translate('exportFiles.columns.pointTo'),
        translate(`exportFiles.teams.${after.servingTeam}`),
      ),
      buildLabel(
        translate('exportFiles.columns.outcome'),
        describeRally(analysis, playersById),
      ),
      ...ourTouches.map(buildTouchLabel),
    ],
  };
}

export function writeSportscode(report: Report): string {
  const {sets, playersById} = getMatchSource(report);
  const buildTouchLabel = createTouchLabelBuilder(playersById);
  return buildXml({
    file: {
      ALL_INSTANCES: {
        instance: listClips(sets).map((clip, index) =>
          buildInstance(clip, index, playersById, buildTouchLabel),
        ),
      },
      ROWS: {
        row: TEAMS.map(team => ({
          code: translate(`exportFiles.phases.${team}`),
          ...ROW_COLORS[team],
        })),
      },
    },
  });
}
