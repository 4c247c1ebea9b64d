/** State that belongs to the phone rather than the app, and so survives a kill. */

export type StateStorage = Pick<Storage, 'getItem' | 'setItem'>;

export interface PersistentState<State> {
  get(): State;
  update(changes: Partial<State>): void;
}

export function createMemoryStorage(): StateStorage {
  const values = new Map<string, string>();
  return {
    getItem: (key) => values.get(key) ?? null,
    setItem: (key, value) => void values.set(key, value),
  };
}

/** `initialState` and every change must be JSON values. */
export function createPersistentState<State extends object>(
  storage: StateStorage,
  name: string,
  initialState: State,
): PersistentState<State> {
  const key = `standIn.${name}`;
  let state: State = { ...initialState, ...JSON.parse(storage.getItem(key) ?? '{}') };
  return {
    get: () => state,
    update(changes) {
      state = { ...state, ...changes };
      storage.setItem(key, JSON.stringify(state));
    },
  };
}
