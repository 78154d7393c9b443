import { showToast } from '../../components/toast';
import { t } from '../../utils/i18n';

export function showShareFailure(): void {
  showToast(t('logbookExport.shareFailed'), { isError: true });
}
