import {dequal} from 'dequal';

import type {VersionedMatch} from 'types/backup';
import type {MatchLog, MatchSummary} from 'types/match';
import {findReadableLog} from 'operations/readableLog';
import type {Repository} from 'repositories';
import type {StoredVersion} from 'repositories/backups';
import {foldMatch} from 'rules/foldMatch';
import {mapPlayerIds} from 'rules/playerReferences';
import {summarizeMatch} from 'rules/selectors';
import {matchLogSchema} from 'validation/matchLog';

import {compareVersions, type Comparison} from './compareVersions';

export interface MatchCopySummary extends MatchSummary {
  rallyCount: number;
}

export interface MatchComparison extends Comparison {
  incoming: VersionedMatch;
  incomingSummary: MatchCopySummary;
  /** Null when this device has no readable copy. */
  storedSummary: MatchCopySummary | null;
}

function summarizeCopy(log: MatchLog): MatchCopySummary {
  const state = foldMatch(log);
  return {
    ...summarizeMatch(state),
    rallyCount: state.sets.reduce((sum, set) => sum + set.current.rallySeq, 0),
  };
}

function hasSameContent(incomingLog: MatchLog, storedLog: MatchLog): boolean {
  // Parsing drops unknown fields, as it did for `incomingLog`. It copies the whole log, so it comes last.
  return (
    dequal(incomingLog, storedLog) ||
    dequal(incomingLog, matchLogSchema.parse(storedLog))
  );
}

export async function compareMatch(
  repository: Repository,
  incoming: VersionedMatch,
  storedVersion: StoredVersion | undefined,
  storedPlayerIds: ReadonlyMap<string, string>,
): Promise<MatchComparison> {
  const {id} = incoming.value.match;
  const comparison = {
    id,
    incoming,
    incomingSummary: summarizeCopy(incoming.value),
  };
  if (storedVersion === undefined) {
    return {...comparison, relation: 'added', storedSummary: null};
  }
  const storedLog = await findReadableLog(repository, id);
  const incomingLog = mapPlayerIds(
    incoming.value,
    playerId => storedPlayerIds.get(playerId) ?? playerId,
  );
  if (storedLog && hasSameContent(incomingLog, storedLog)) {
    return {
      ...comparison,
      relation: 'identical',
      storedSummary: comparison.incomingSummary,
    };
  }
  return {
    ...comparison,
    relation: compareVersions(incoming.versionIds, storedVersion),
    storedSummary: storedLog && summarizeCopy(storedLog),
  };
}
