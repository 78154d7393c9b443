import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '../../../components/Banner';
import { Button } from '../../../components/Button';
import { callPhone } from '../../../components/links';
import { Sheet } from '../../../components/Sheet';
import { getShortName } from '../../../utils/airfields/names';
import type { Airfield } from '../../../utils/airfields/types';

interface NotSentSheetProps {
  airfield: Airfield;
  onRetry(): void;
  onClose(): void;
}

export function NotSentSheet({ airfield, onRetry, onClose }: NotSentSheetProps): ReactNode {
  const { t } = useTranslation();
  const { phone } = airfield;
  return (
    <Sheet title={t('ppr.notSent.title')} onClose={onClose}>
      <Banner
        tone="danger"
        icon="cloud-off-outline"
        message={t('ppr.notSent.message', { name: getShortName(airfield) })}
      />
      {phone ? (
        <Button
          icon="phone-outline"
          label={t('ppr.call', { name: phone })}
          onPress={() => callPhone(phone)}
        />
      ) : null}
      <Button variant="surface" label={t('ppr.notSent.retry')} onPress={onRetry} />
    </Sheet>
  );
}
