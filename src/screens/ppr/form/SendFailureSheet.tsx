import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '../../../components/Banner';
import { Button } from '../../../components/Button';
import { Sheet } from '../../../components/Sheet';
import { getShortName } from '../../../utils/airfields/names';
import type { Airfield } from '../../../utils/airfields/types';
import { hasErrorCode } from '../../../utils/api/errors';
import { CallButton } from '../airfieldButtons';

interface SendFailureSheetProps {
  airfield: Airfield;
  /** A connection error. After a timeout, the server may have received the request. */
  error: unknown;
  onRetry(): void;
  onClose(): void;
}

export function SendFailureSheet({
  airfield,
  error,
  onRetry,
  onClose,
}: SendFailureSheetProps): ReactNode {
  const { t } = useTranslation();
  const outcome = hasErrorCode(error, 'timeout') ? 'unconfirmed' : 'notSent';
  return (
    <Sheet title={t(`ppr.failures.${outcome}.title`)} onClose={onClose}>
      <Banner
        tone={outcome === 'notSent' ? 'danger' : 'warning'}
        icon="cloud-off-outline"
        message={t(`ppr.failures.${outcome}.message`, { name: getShortName(airfield) })}
      />
      <CallButton airfield={airfield} />
      <Button variant="surface" label={t('ppr.failures.retry')} onPress={onRetry} />
    </Sheet>
  );
}
