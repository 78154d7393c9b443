import { useTranslation } from 'react-i18next';

import { attemptLocalSave, showToast } from '../../components/toast';
import { useLogbook } from '../../state/logbook/records';
import type { RecordByKind, RecordKind } from '../../utils/logbook/records';

/** Returns a function that deletes a record, offers Undo under `message`, and reports success. */
export function useUndoableDeletion<Kind extends RecordKind>(
  kind: Kind,
): (record: RecordByKind[Kind], message: string) => Promise<boolean> {
  const { t } = useTranslation();
  const logbook = useLogbook();
  return async (record, message) => {
    if (!(await attemptLocalSave(logbook.deleteRecord(kind, record.id)))) return false;
    const restoreRecord = (): void => void attemptLocalSave(logbook.saveRecord(kind, record));
    showToast(message, { action: { label: t('common.undo'), onPress: restoreRecord } });
    return true;
  };
}
