import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '../../components/Banner';
import { areAllRunwaysClosed } from '../../utils/airfields/runways';
import type { Airfield } from '../../utils/airfields/types';
import { NoticesSection } from '../airfields/page/NoticesSection';

/** The closure and notices that a visitor must see before arriving. */
export function AirfieldWarnings({ airfield }: { airfield: Airfield }): ReactNode {
  const { t } = useTranslation();
  return (
    <>
      {areAllRunwaysClosed(airfield.runways) && (
        <Banner
          tone="danger"
          icon="close-octagon-outline"
          title={t('ppr.request.allRunwaysClosed')}
        />
      )}
      {airfield.notices.length > 0 && <NoticesSection airfield={airfield} />}
    </>
  );
}
