import type {MatchLog} from 'types/match';
import type {Repository} from 'repositories';
import {foldMatch} from 'rules/foldMatch';

import type {ActionEnvironment} from './actions/types';
import {MatchRecorder} from './MatchRecorder';
import {createMatchWriter} from './matchWriter';
import type {WriteQueue} from './WriteQueue';

/** Hands every screen the same recorder for a match, so that no two copies of it diverge. */
export class RecorderRegistry {
  private readonly recorders = new Map<string, MatchRecorder>();
  /** For each match, how often it was deleted or replaced in the database. */
  private readonly generations = new Map<string, number>();
  private readonly repository: Repository;
  private readonly writeQueue: WriteQueue;
  private readonly environment: ActionEnvironment;

  constructor(
    repository: Repository,
    writeQueue: WriteQueue,
    environment: ActionEnvironment,
  ) {
    this.repository = repository;
    this.writeQueue = writeQueue;
    this.environment = environment;
  }

  findRecorder(matchId: string): MatchRecorder | undefined {
    return this.recorders.get(matchId);
  }

  async openRecorder(matchId: string): Promise<MatchRecorder> {
    const openRecorder = this.findRecorder(matchId);
    if (openRecorder) {
      return openRecorder;
    }
    const log = await this.repository.loadMatchLog(matchId);
    // A concurrent call can have opened the match while the log was loading.
    const recorder = this.findRecorder(matchId) ?? this.createRecorder(log);
    this.evictUnusedRecorders();
    this.recorders.set(matchId, recorder);
    return recorder;
  }

  /** Call after a match was deleted or replaced in the database. */
  evictRecorder(matchId: string): void {
    this.recorders.delete(matchId);
    this.generations.set(matchId, (this.generations.get(matchId) ?? 0) + 1);
  }

  private createRecorder(log: MatchLog): MatchRecorder {
    const generation = this.generations.get(log.match.id);
    const writeChange = createMatchWriter(this.repository, this.writeQueue);
    return new MatchRecorder(
      foldMatch(log),
      this.environment,
      (change, cause) => {
        // A scene can briefly outlive its match, and its changes are relative to a log that is no longer stored.
        if (generation === this.generations.get(log.match.id)) {
          writeChange(change, cause);
        }
      },
    );
  }

  private evictUnusedRecorders(): void {
    // A recorder with unsaved actions is the only complete copy of its match.
    if (this.writeQueue.isEmpty()) {
      this.recorders.forEach((recorder, matchId) => {
        if (!recorder.hasSubscribers()) {
          this.recorders.delete(matchId);
        }
      });
    }
  }
}
