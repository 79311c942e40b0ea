import type { Answer } from '@ems/chart';
import { showToast } from '../kit/toast';
import type { ControlProps } from './control-props';

/** Changes an answer, says what was lost by it, and offers to put that back. */
export function changeWithUndo(
  { answer, onChange }: Pick<ControlProps, 'answer' | 'onChange'>,
  changed: Answer | undefined,
  message: string,
): void {
  onChange(changed);
  showToast({ message, undo: () => onChange(answer) });
}
