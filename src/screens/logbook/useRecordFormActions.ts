import { useUndoableDeletion } from './useUndoableDeletion';
import { useDiscardGuard } from '../../components/forms/useDiscardGuard';
import { attemptLocalSave, showToast } from '../../components/toast';
import { useLogbook } from '../../state/logbook/records';
import type { RecordByKind, RecordKind } from '../../utils/logbook/records';

/** Shows `message` and closes the form if the write succeeds. Resolves to its success. */
type RecordAction<Kind extends RecordKind> = (
  record: RecordByKind[Kind],
  message: string,
) => Promise<boolean>;

/** The ways out of a form for one logbook record. Leaving otherwise asks first while `isDirty`. */
export function useRecordFormActions<Kind extends RecordKind>(
  kind: Kind,
  isDirty: boolean,
): Record<'saveAndLeave' | 'deleteAndLeave', RecordAction<Kind>> {
  const logbook = useLogbook();
  const deleteRecord = useUndoableDeletion(kind);
  const leaveForm = useDiscardGuard(isDirty);
  return {
    async saveAndLeave(record, message) {
      if (!(await attemptLocalSave(logbook.saveRecord(kind, record)))) return false;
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
