import isEqual from 'lodash.isequal';
import { useState } from 'react';

import type { LessonEditor } from './useProgress';

export interface PageState<State> {
  /** The preview during a gesture, or else savedState. */
  state: State;
  savedState: State;
  /** Whether the saved state differs from the initial state. */
  isChanged: boolean;
  /** Shows a change without saving it. */
  previewChange(applyChange: (state: State) => State): void;
  saveState(state: State): void;
  resetState(): void;
  canUndo: boolean;
  /** Reverts the last save or reset since the page was opened. */
  undoChange(): void;
}

/** Holds a page's state in the lesson record. parseState returns the initial state for a missing or invalid value. */
export function usePageState<State>(
  editor: LessonEditor,
  pageId: string,
  parseState: (storedState: unknown) => State,
): PageState<State> {
  const { pageStates } = editor.value;
  const [initialState] = useState(() => parseState(undefined));
  const [savedState, setSavedState] = useState(() => parseState(pageStates[pageId]));
  const [preview, setPreview] = useState<State | null>(null);
  const [history, setHistory] = useState<State[]>([]);

  function writeState(state: State): void {
    setSavedState(state);
    editor.updateValue({ pageStates: { ...pageStates, [pageId]: state } });
  }

  function saveState(state: State): void {
    setPreview(null);
    if (isEqual(state, savedState)) return;
    setHistory([...history, savedState]);
    writeState(state);
  }

  function undoChange(): void {
    setHistory(history.slice(0, -1));
    writeState(history[history.length - 1]);
  }

  return {
    state: preview ?? savedState,
    savedState,
    isChanged: !isEqual(savedState, initialState),
    previewChange: (applyChange) => setPreview((previousPreview) => applyChange(previousPreview ?? savedState)),
    saveState,
    resetState: () => saveState(initialState),
    canUndo: history.length > 0,
    undoChange,
  };
}
