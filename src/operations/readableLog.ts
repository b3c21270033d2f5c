import type {MatchLog} from 'types/match';
import type {Repository} from 'repositories';
import {UnreadableMatchError} from 'repositories/errors';

/** Null when the stored log is corrupt. Any other failure is rethrown. */
export async function findReadableLog(
  repository: Repository,
  matchId: string,
): Promise<MatchLog | null> {
  try {
    return await repository.loadMatchLog(matchId);
  } catch (error) {
    if (error instanceof UnreadableMatchError) {
      return null;
    }
    throw error;
  }
}
