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
  const readableLog = await findReadableLog(repository, id);
  // Parsing drops unknown fields, as it did for the incoming log.
  const storedLog = readableLog && matchLogSchema.parse(readableLog);
  const incomingLog = mapPlayerIds(
    incoming.value,
    playerId => storedPlayerIds.get(playerId) ?? playerId,
  );
  return {
    ...comparison,
    relation: dequal(incomingLog, storedLog)
      ? 'identical'
      : compareVersions(incoming.versionIds, storedVersion),
    storedSummary: storedLog && summarizeCopy(storedLog),
  };
}
