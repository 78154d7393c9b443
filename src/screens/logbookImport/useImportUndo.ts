import { useTranslation } from 'react-i18next';

import { attemptLocalSave, showToast } from '../../components/toast';
import { useLogbook } from '../../state/logbook/records';
import { type SavedImport, undoImport } from '../../state/logbookImport/savedImport';

/** Returns a function that undoes an import and reports the outcome in a toast. */
export function useImportUndo(): (savedImport: SavedImport) => Promise<void> {
  const { t } = useTranslation();
  const logbook = useLogbook();
  return async (savedImport) => {
    const isUndone = await attemptLocalSave(undoImport(logbook, savedImport));
    if (isUndone) showToast(t('logbookImport.lastImport.undone'));
  };
}
