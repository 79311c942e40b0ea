import type { Path, SectionId } from '@ems/chart';
import type { OpenChart, OpenChartSnapshot } from '@ems/device';
import { createContext, useContext, useSyncExternalStore } from 'react';
import { dismissToast, showFailure } from '../kit/toast';

/** Where the crew is in the chart. A valtio proxy. */
export interface EditorPlace {
  /** Missing until one is picked: a phone then shows the list, and a tablet the first section. */
  section?: SectionId;
  /** The field that Validation Review jumped to. */
  soughtPath?: Path;
  /** A missing answer becomes an error only once the crew has tried to finish. */
  hasReviewed: boolean;
}

export interface Editor {
  open: OpenChart;
  place: EditorPlace;
}

export const EditorContext = createContext<Editor | undefined>(undefined);

export function useEditor(): Editor {
  const editor = useContext(EditorContext);
  if (!editor) throw new Error('No chart is open');
  return editor;
}

export function showSection(place: EditorPlace, section?: SectionId, soughtPath?: Path): void {
  // An Undo belongs with the field that it would change.
  dismissToast();
  place.section = section;
  place.soughtPath = soughtPath;
}

/** Renders again only when the selected value changes, so a keystroke redraws one field. */
export function useChart<T>(select: (snapshot: OpenChartSnapshot) => T): T {
  const { open } = useEditor();
  return useSyncExternalStore(
    (listener) => open.subscribe(listener),
    () => select(open.snapshot()),
  );
}

/** Makes an edit, or shows why it was refused and returns false. */
export function tryEdit(open: OpenChart, edit: Parameters<OpenChart['edit']>[0]): boolean {
  try {
    open.edit(edit);
    return true;
  } catch (error) {
    showFailure(error);
    return false;
  }
}
