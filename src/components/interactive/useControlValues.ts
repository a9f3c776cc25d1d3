import { usePageState, type PageState } from '@/hooks/usePageState';
import type { LessonEditor } from '@/hooks/useProgress';
import { replaceAtIndex } from '@/lib/replaceAtIndex';

/** Neither function changes during a drag, so the controls that it does not affect skip rendering. */
export interface ControlHandlers<Value> {
  onChange(controlIndex: number, value: Value): void;
  onChangeEnd(controlIndex: number, value: Value): void;
}

/** A page state that holds one value for each of the page's controls. */
export function useControlValues<Value>(
  editor: LessonEditor,
  pageId: string,
  parseValues: (storedState: unknown) => Value[],
): { pageState: PageState<Value[]>; handlers: ControlHandlers<Value> } {
  const pageState = usePageState(editor, pageId, parseValues);
  const { savedState, previewChange, saveState } = pageState;
  return {
    pageState,
    handlers: {
      onChange: (controlIndex, value) => previewChange((values) => replaceAtIndex(values, controlIndex, value)),
      onChangeEnd: (controlIndex, value) => saveState(replaceAtIndex(savedState, controlIndex, value)),
    },
  };
}
