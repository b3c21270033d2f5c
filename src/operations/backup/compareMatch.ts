import {dequal} from 'dequal';

import type {VersionedMatch} from 'types/backup';
import type {MatchLog, MatchSummary} from 'types/match';
import type {Repository} from 'repositories';
import type {StoredVersion} from 'repositories/backups';
import {UnreadableMatchError} from 'repositories/errors';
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

async function findReadableLog(
  repository: Repository,
  matchId: string,
): Promise<MatchLog | null> {
  try {
    // Parsing drops unknown fields, as it did for the incoming log.
    return matchLogSchema.parse(await repository.loadMatchLog(matchId));
  } catch (error) {
    if (error instanceof UnreadableMatchError) {
      return null;
    }
    throw error;
  }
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
  return {
    ...comparison,
    relation: dequal(incomingLog, storedLog)
      ? 'identical'
      : compareVersions(incoming.versionIds, storedVersion),
    storedSummary: storedLog && summarizeCopy(storedLog),
  };
}
