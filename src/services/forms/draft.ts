import { AUTOSAVE_MS } from '@/src/config/limits';
import { createEmitter } from '@/src/utils/emitter';
import { logAndDescribe } from '@/src/utils/errors';

interface DraftState<T> {
  /** What was typed and is not yet seen in the stored record. */
  edits: Partial<T>;
  error: string | null;
}

/** `previousValues` is what the user saw in those fields before changing them. */
export type Save<T> = (changes: Partial<T>, previousValues: Partial<T>) => Promise<void>;

export interface Draft<T> {
  change(changes: Partial<T>): void;
  /** Resolves to whether everything typed is now saved. */
  flush(): Promise<boolean>;
  /** Drops the edits that the stored record now shows, so that its later changes show through. */
  setStored(stored: T): void;
  setSave(save: Save<T>): void;
  state(): DraftState<T>;
  subscribe(listener: () => void): () => void;
}

/** Typed changes on their way to one record. Only the fields that were touched are written. */
export function createDraft<T extends object>(firstSave: Save<T>): Draft<T> {
  let save = firstSave;
  const changed = createEmitter();
  let state: DraftState<T> = { edits: {}, error: null };
  let unsaved: Partial<T> = {};
  let seen: Partial<T> = {};
  let timer: ReturnType<typeof setTimeout> | undefined;

  function update(changes: Partial<DraftState<T>>): void {
    state = { ...state, ...changes };
    changed.emit();
  }

  const filterKeys = (values: Partial<T>, keep: (key: keyof T) => boolean) =>
    Object.fromEntries(Object.entries(values).filter(([key]) => keep(key as keyof T))) as Partial<T>;

  async function flush(): Promise<boolean> {
    clearTimeout(timer);
    timer = undefined;
    const saving = unsaved;
    if (Object.keys(saving).length === 0) return true;
    const previousValues = filterKeys(seen, (key) => key in saving);
    seen = { ...seen, ...saving };
    try {
      await save(saving, previousValues);
      if (unsaved === saving) unsaved = {};
      update({ error: null });
      return true;
    } catch (error) {
      seen = { ...seen, ...previousValues };
      update({ error: logAndDescribe('Saving a form', error) });
      return false;
    }
  }

  return {
    change(changes) {
      unsaved = { ...unsaved, ...changes };
      timer ??= setTimeout(flush, AUTOSAVE_MS);
      update({ edits: { ...state.edits, ...changes } });
    },
    flush,
    setStored(stored) {
      const edits = filterKeys(state.edits, (key) => key in unsaved || state.edits[key] !== stored[key]);
      seen = { ...stored, ...filterKeys(seen, (key) => key in edits) };
      if (Object.keys(edits).length < Object.keys(state.edits).length) update({ edits });
    },
    setSave: (next) => void (save = next),
    state: () => state,
    subscribe: changed.subscribe,
  };
}
