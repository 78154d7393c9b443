import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { SourceNote } from '../../../components/SourceNote';

const COPYRIGHT_URL = 'https://www.openstreetmap.org/copyright';

export function VenueSourceNote(): ReactNode {
  const { t } = useTranslation();
  return (
    <SourceNote
      message={t('nearby.food.footnote')}
      linkLabel={t('nearby.food.credit')}
      url={COPYRIGHT_URL}
    />
  );
}
