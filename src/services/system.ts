export interface Clock {
  /** Epoch milliseconds. The user can change the device's clock, so this may move backwards. */
  getTime(): number;
}

export interface IdGenerator {
  createId(): string;
}

export interface Haptics {
  confirmTap(): void;
  confirmOutcome(): void;
}

export interface WakeLock {
  acquire(): void;
  release(): void;
}
