import { useUndoableDeletion } from './useUndoableDeletion';
import { useDiscardGuard } from '../../components/forms/useDiscardGuard';
import { attemptLocalSave, showToast } from '../../components/toast';
import type { RecordEditor } from '../../state/logbook/recordEditor';
import type { RecordByKind, RecordKind } from '../../utils/logbook/records';

/** Shows `message` and closes the form if the write succeeds. Resolves to its success. */
type RecordAction<Kind extends RecordKind> = (
  record: RecordByKind[Kind],
  message: string,
) => Promise<boolean>;

/** Saves or deletes the record of a form. Leaving otherwise asks first while `isDirty`. */
export function useRecordFormActions<Kind extends RecordKind>(
  editor: RecordEditor<Kind>,
  isDirty: boolean,
): Record<'saveAndLeave' | 'deleteAndLeave', RecordAction<Kind>> {
  const deleteRecord = useUndoableDeletion(editor.kind);
  const leaveForm = useDiscardGuard(isDirty);
  return {
    async saveAndLeave(record, message) {
      if (!(await attemptLocalSave(editor.saveRecord(record)))) return false;
      showToast(message);
      leaveForm();
      return true;
    },
    async deleteAndLeave(record, message) {
      if (!(await deleteRecord(record, message))) return false;
      leaveForm();
      return true;
    },
  };
}
