import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ExperienceProgress } from './ExperienceProgress';
import { ExpiryBadge } from './ExpiryBadge';
import { MissingFlyingBanner } from './MissingFlyingBanner';
import { Badge } from '../../components/Badge';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { Column, Row } from '../../components/layout';
import { Text } from '../../components/Text';
import { useToday } from '../../state/clock';
import { describeExpiry, getRatingName, isExpiringSoon } from '../../utils/recency/qualifications';
import type { ClassRecency } from '../../utils/recency/recency';
import { formatDate } from '../../utils/time/plainDates';

interface CardProps {
  recency: ClassRecency;
}

function CardHeader({
  title,
  caption,
  badge,
}: {
  title: string;
  caption: string;
  badge?: ReactNode;
}): ReactNode {
  return (
    <Row>
      <Column flex={1}>
        <Text role="heading" variant="heading">
          {title}
        </Text>
        <Text variant="caption">{caption}</Text>
      </Column>
      {badge}
    </Row>
  );
}

function LaplCard({ recency }: CardProps): ReactNode {
  const { t } = useTranslation();
  const { aircraftClass, experience, lapsedPrerequisite } = recency;
  return (
    <Card>
      <CardHeader
        title={t('recency.laplTitle', { aircraftClass: t(`aircraft.classes.${aircraftClass}`) })}
        caption={t('recency.laplCaption')}
        badge={
          lapsedPrerequisite ? (
            <Badge tone="danger" label={t('recency.notCurrent')} />
          ) : (
            <Badge tone="success" label={t('recency.current')} />
          )
        }
      />
      {experience?.metUntilDate ? (
        <Banner
          tone={lapsedPrerequisite ? 'neutral' : 'success'}
          title={t('recency.advice.laplMet', { date: formatDate(experience.metUntilDate) })}
          message={lapsedPrerequisite ? t(`recency.lapsed.${lapsedPrerequisite}`) : undefined}
        />
      ) : (
        <MissingFlyingBanner recency={recency} tone="warning" />
      )}
      {experience && <ExperienceProgress experience={experience} />}
    </Card>
  );
}

function UnknownExpiryCard({ recency: { aircraftClass, rating } }: CardProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Card>
      <CardHeader title={getRatingName(aircraftClass)} caption={t('recency.advice.addExpiry')} />
      <Button
        variant="secondary"
        icon="calendar-plus"
        label={t('recency.advice.addExpiryAction')}
        onPress={() =>
          navigation.navigate('QualificationForm', {
            qualificationId: rating?.id,
            draft: { aircraftClass },
          })
        }
      />
    </Card>
  );
}

function RatingAdvice({
  recency,
  expiryDate,
  today,
}: CardProps & { expiryDate: string; today: string }): ReactNode {
  const { t } = useTranslation();
  if (expiryDate < today) {
    return (
      <Banner
        tone="danger"
        title={t('recency.lapsed.rating')}
        message={t('recency.advice.renew')}
      />
    );
  }
  if (!recency.experience) return <Banner title={t('recency.advice.checkOnly')} />;
  if (recency.experience.metUntilDate) {
    return (
      <Banner
        tone="success"
        icon="draw-pen"
        title={t('recency.advice.ready')}
        message={t('recency.advice.readyMessage', { date: formatDate(expiryDate) })}
      />
    );
  }
  return (
    <MissingFlyingBanner
      recency={recency}
      tone={isExpiringSoon(expiryDate, today) ? 'warning' : 'neutral'}
    />
  );
}

function RatingCard({ recency, expiryDate }: CardProps & { expiryDate: string }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const today = useToday();
  const { aircraftClass, rating, experience } = recency;
  const hasExpired = expiryDate < today;
  return (
    <Card>
      <CardHeader
        title={getRatingName(aircraftClass)}
        caption={describeExpiry(expiryDate, today)}
        badge={<ExpiryBadge expiryDate={expiryDate} today={today} />}
      />
      <RatingAdvice recency={recency} expiryDate={expiryDate} today={today} />
      {experience && !hasExpired && <ExperienceProgress experience={experience} />}
      {(hasExpired || Boolean(experience?.metUntilDate)) && (
        <Button
          variant="secondary"
          label={t('recency.advice.updateExpiryAction')}
          onPress={() => navigation.navigate('QualificationForm', { qualificationId: rating?.id })}
        />
      )}
    </Card>
  );
}

/** What keeps the privileges of one class valid: a rating's revalidation, or LAPL recency. */
export function ClassCard({ recency }: CardProps): ReactNode {
  if (recency.rule === 'lapl') return <LaplCard recency={recency} />;
  const expiryDate = recency.rating?.expiryDate;
  return expiryDate ? (
    <RatingCard recency={recency} expiryDate={expiryDate} />
  ) : (
    <UnknownExpiryCard recency={recency} />
  );
}
