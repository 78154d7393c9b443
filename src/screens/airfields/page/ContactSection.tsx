import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ListCard } from '../../../components/Card';
import { callPhone, openLink } from '../../../components/links';
import { ListRow } from '../../../components/ListRow';
import { Section } from '../../../components/Section';
import type { Airfield } from '../../../utils/airfields/types';
import { getMailtoUrl } from '../../../utils/ppr/contactMessage';

export function ContactSection({ airfield }: { airfield: Airfield }): ReactNode {
  const { t } = useTranslation();
  const { phone, email, websiteUrl } = airfield;
  if (!phone && !email && !websiteUrl) return null;
  return (
    <Section title={t('airfields.contact.title')}>
      <ListCard>
        {phone && (
          <ListRow
            icon="phone-outline"
            title={t('airfields.contact.phone')}
            caption={phone}
            onPress={() => callPhone(phone)}
          />
        )}
        {email && (
          <ListRow
            icon="email-outline"
            title={t('airfields.contact.email')}
            caption={email}
            onPress={() => openLink(getMailtoUrl(email))}
          />
        )}
        {websiteUrl && (
          <ListRow
            icon="web"
            title={t('airfields.contact.website')}
            caption={websiteUrl.replace(/^https?:\/\/(www\.)?|\/$/g, '')}
            onPress={() => openLink(websiteUrl)}
          />
        )}
      </ListCard>
    </Section>
  );
}
