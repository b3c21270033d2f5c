import {format} from 'date-fns/format';
import {parseISO} from 'date-fns/parseISO';

import type {ClassifiedTouch} from 'types/analysis';
import {TEAMS, type TouchKind} from 'types/rally';
import {
  GENERATOR,
  getMatchSource,
  listPlays,
  type MatchSource,
  type Play,
} from 'exports/shared/matchSource';
import {isAssistingBlock, splitIntoSkills} from 'exports/shared/skills';
import {buildXml} from 'exports/shared/xml';
import {getTeamScore} from 'rules/scoring';
import type {AnalyzedSet} from 'stats/analyzeMatch';
import {getPassRating} from 'stats/touchRatings';
import type {Report} from 'stats/report';
import {convertSecondsToMs, listClips} from 'stats/clips';

const NAMESPACE = 'http://www.hudl.com/tagging/1.0';
const TEAM_KEYS = {us: 1, them: 2};
const POINT_RESULTS: Partial<Record<TouchKind, string>> = {
  serve: 'ace',
  attack: 'kill',
  block: 'block',
};

/** A tag whose value is undefined is left out. */
type Tags = Record<string, string | number | undefined>;

interface Moment {
  /** Undefined for an event with no time of its own. */
  timeMs?: number;
  tags: Tags;
}

function getResult(
  touch: ClassifiedTouch,
  touches: readonly ClassifiedTouch[],
): string | undefined {
  if (touch.result === 'error' || touch.result === 'blocked') {
    return 'error';
  }
  if (isAssistingBlock(touch, touches) || touch.isAssist) {
    return 'assist';
  }
  return touch.result === 'point' ? POINT_RESULTS[touch.kind] : undefined;
}

/** The format has no moment for a free ball that we send or for a failed dig. */
function hasMoment({team, kind, result}: ClassifiedTouch): boolean {
  return (
    team === 'us' &&
    result !== 'dead' &&
    kind !== 'freeball' &&
    !(kind === 'dig' && result === 'error')
  );
}

/** The format credits an assist only to a set, so a pass or dig that assisted is followed by one. */
function splitAssist(touch: ClassifiedTouch): ClassifiedTouch[] {
  return touch.isAssist && touch.kind !== 'set'
    ? [
        {...touch, isAssist: false},
        {...touch, kind: 'set', isReception: false},
      ]
    : [touch];
}

function listScoreMoments({before, after}: Play, timeMs?: number): Moment[] {
  return TEAMS.flatMap(team => {
    const amount = getTeamScore(after, team) - getTeamScore(before, team);
    return amount === 0
      ? []
      : [
          {
            timeMs,
            tags: {type: 'scoreAdjustment', team: TEAM_KEYS[team], amount},
          },
        ];
  });
}

function listPlayMoments(play: Play, {playersById}: MatchSource): Moment[] {
  const {event, analysis} = play;
  // An untimed rally still moves the score, or every later score of its set would be wrong.
  if (
    event.type !== 'rally' ||
    analysis === null ||
    event.videoSeconds === null
  ) {
    return listScoreMoments(play);
  }
  const startMs = convertSecondsToMs(event.videoSeconds);
  const touches = splitIntoSkills(analysis.touches)
    .flatMap(splitAssist)
    .filter(hasMoment);
  const touchMoments = touches.map(touch => ({
    timeMs: startMs + touch.tap.offsetMs,
    tags: {
      type:
        touch.kind === 'pass' && !touch.isReception ? 'freeBall' : touch.kind,
      team: TEAM_KEYS.us,
      rotation: event.rotation,
      playerJersey: playersById.get(touch.playerId)?.jersey,
      quality: touch.isReception
        ? (getPassRating(touch) ?? undefined)
        : undefined,
      result: getResult(touch, touches),
    },
  }));
  return [
    ...touchMoments,
    ...listScoreMoments(play, startMs + event.durationMs),
  ];
}

function listSetMoments(set: AnalyzedSet, source: MatchSource): Moment[] {
  const [firstClip] = listClips([set]);
  if (firstClip === undefined) {
    return [];
  }
  const {current, scoring} = set.state;
  const startingScoreMoments =
    scoring.startingScore === 0
      ? []
      : TEAMS.map(team => ({
          tags: {
            type: 'scoreAdjustment',
            team: TEAM_KEYS[team],
            amount: scoring.startingScore,
          },
        }));
  return [
    {timeMs: firstClip.startMs, tags: {type: 'beginSet'}},
    ...startingScoreMoments,
    ...listPlays(set).flatMap(play => listPlayMoments(play, source)),
    {
      tags: {
        type: 'endSet',
        team1Score: current.usScore,
        team2Score: current.themScore,
      },
    },
  ];
}

function buildMoments(source: MatchSource): object[] {
  const {setsWon, status} = source.state;
  const moments: Moment[] = [
    {tags: {type: 'beginMatch'}},
    ...source.sets.flatMap(set => listSetMoments(set, source)),
  ];
  if (status === 'final') {
    moments.push({
      tags: {
        type: 'endMatch',
        team1Score: setsWon.us,
        team2Score: setsWon.them,
      },
    });
  }
  let startTimeMs = 0;
  return moments.map(({timeMs = 0, tags}) => {
    // The format requires times that never decrease.
    startTimeMs = Math.max(startTimeMs, Math.round(timeMs));
    const tag = Object.keys(tags)
      .filter(key => tags[key] !== undefined)
      .map(key => ({key, value: tags[key]}));
    return {startTimeMs, tags: {tag}};
  });
}

export function writeHudl(report: Report): string {
  const source = getMatchSource(report);
  const {videoStartAt, createdAt} = source.match;
  return buildXml({
    breakdown: {
      attributes: {
        xmlns: NAMESPACE,
        'xmlns:xsi': 'http://www.w3.org/2001/XMLSchema-instance',
        'xsi:schemaLocation': `${NAMESPACE} http://static.hudl.com/xml/schemas/tagging/1.0.xsd`,
      },
      session: {
        startTimeUtc: format(
          parseISO(videoStartAt ?? createdAt),
          'yyyy-MM-dd HH:mm:ss.SS xx',
        ),
        dataProvider: GENERATOR,
        teams: {
          team: TEAMS.map(team => ({
            key: TEAM_KEYS[team],
            value: source.teamNames[team],
          })),
        },
      },
      moments: {moment: buildMoments(source)},
    },
  });
}
