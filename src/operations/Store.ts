/** An observable value in the shape that `useSyncExternalStore` takes. */
export class Store<State> {
  private readonly listeners = new Set<() => void>();
  private state: State;

  constructor(initialState: State) {
    this.state = initialState;
  }

  readonly getState = (): State => this.state;

  readonly subscribe = (listener: () => void): (() => void) => {
    this.listeners.add(listener);
    return () => {
      this.listeners.delete(listener);
    };
  };

  hasSubscribers(): boolean {
    return this.listeners.size > 0;
  }

  protected setState(state: State): void {
    if (state !== this.state) {
      this.state = state;
      this.listeners.forEach(listener => listener());
    }
  }
}
