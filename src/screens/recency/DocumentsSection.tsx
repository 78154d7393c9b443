import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Linking } from 'react-native';

import { ExpiryBadge } from './ExpiryBadge';
import { Banner } from '../../components/Banner';
import { ListCard } from '../../components/Card';
import type { IconName } from '../../components/Icon';
import { ListRow } from '../../components/ListRow';
import { Section } from '../../components/Section';
import { useToday } from '../../state/clock';
import { useRecords } from '../../state/logbook/records';
import {
  useAreRemindersBlocked,
  useReminderPermissionRequest,
} from '../../state/recency/expiryReminders';
import type { Qualification } from '../../utils/logbook/records';
import {
  describeExpiry,
  findMedical,
  getQualificationName,
  sortByExpiry,
} from '../../utils/recency/qualifications';

const KIND_ICONS: Record<Qualification['kind'], IconName> = {
  licence: 'card-account-details-outline',
  classRating: 'airplane',
  otherRating: 'certificate-outline',
  medical: 'heart-pulse',
};

function DocumentRow({
  qualification,
  today,
}: {
  qualification: Qualification;
  today: string;
}): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { id, kind, licenceType, expiryDate } = qualification;
  return (
    <ListRow
      icon={KIND_ICONS[kind]}
      title={getQualificationName(qualification)}
      caption={
        licenceType
          ? t(`recency.licenceCaptions.${licenceType}`)
          : describeExpiry(expiryDate, today)
      }
      trailing={
        expiryDate !== null && <ExpiryBadge expiryDate={expiryDate} today={today} isCompact />
      }
      hasChevron={expiryDate === null}
      onPress={() => navigation.navigate('QualificationForm', { qualificationId: id })}
    />
  );
}

function BlockedRemindersBanner(): ReactNode {
  const { t } = useTranslation();
  const requestPermission = useReminderPermissionRequest();
  if (!useAreRemindersBlocked()) return null;

  async function allowNotifications(): Promise<void> {
    // After one refusal the system no longer shows its prompt.
    if (!(await requestPermission())) await Linking.openSettings();
  }

  return (
    <Banner
      tone="warning"
      icon="bell-off-outline"
      message={t('recency.reminders.blocked')}
      action={{ label: t('recency.reminders.allow'), onPress: allowNotifications }}
    />
  );
}

export function DocumentsSection({ licence }: { licence: Qualification }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const today = useToday();
  const documents = sortByExpiry(
    useRecords('qualification').filter(({ kind }) => kind !== 'licence'),
  );
  return (
    <Section
      title={t('recency.documents.title')}
      action={{
        label: t('common.add'),
        accessibilityLabel: t('recency.documents.add'),
        onPress: () => navigation.navigate('QualificationForm'),
      }}
    >
      <BlockedRemindersBanner />
      <ListCard>
        {[...documents, licence].map((qualification) => (
          <DocumentRow key={qualification.id} qualification={qualification} today={today} />
        ))}
        {!findMedical(documents) && (
          <ListRow
            icon="plus"
            title={t('recency.documents.addMedical')}
            caption={t('recency.documents.addMedicalCaption')}
            onPress={() => navigation.navigate('QualificationForm', { draft: { kind: 'medical' } })}
          />
        )}
      </ListCard>
    </Section>
  );
}
