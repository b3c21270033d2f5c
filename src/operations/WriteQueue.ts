import {Store} from './Store';

export interface WriteFailure {
  error: unknown;
  unsavedCount: number;
}

type Write = () => Promise<void>;

/**
 * Runs writes one at a time, in order. A failed write stays at the head with
 * the later ones behind it, so the database always holds a prefix of the actions.
 */
export class WriteQueue extends Store<WriteFailure | null> {
  private readonly pendingWrites: Write[] = [];
  private activeRun: Promise<void> | null = null;

  constructor() {
    super(null);
  }

  enqueue(write: Write): void {
    this.pendingWrites.push(write);
    this.flush();
  }

  /** Runs or retries the pending writes. Never rejects: a failure is published as the state. */
  readonly flush = (): Promise<void> => {
    // Deferred so that the caller's state update is rendered before any write work starts.
    this.activeRun ??= Promise.resolve().then(() => this.runPendingWrites());
    return this.activeRun;
  };

  /** For operations that must not overtake unsaved actions, such as deleting, backing up or restoring. */
  async flushOrThrow(): Promise<void> {
    await this.flush();
    const failure = this.getState();
    if (failure !== null) {
      throw failure.error;
    }
  }

  isEmpty(): boolean {
    return this.pendingWrites.length === 0;
  }

  private async runPendingWrites(): Promise<void> {
    let failure: WriteFailure | null = null;
    try {
      for (
        let write = this.pendingWrites[0];
        write;
        write = this.pendingWrites[0]
      ) {
        await write();
        this.pendingWrites.shift();
      }
    } catch (error) {
      failure = {error, unsavedCount: this.pendingWrites.length};
    }
    this.activeRun = null;
    this.setState(failure);
  }
}
