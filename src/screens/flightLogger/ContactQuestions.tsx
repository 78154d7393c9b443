import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ListCard } from '../../components/Card';
import { Column } from '../../components/layout';
import { ListRow } from '../../components/ListRow';
import { Section } from '../../components/Section';
import { SegmentedControl } from '../../components/SegmentedControl';
import { CARD_GAP } from '../../components/theme/metrics';
import { useAirfields } from '../../state/airfields/guide';
import { getShortName } from '../../utils/airfields/names';
import type { Contact } from '../../utils/flightDetection/contacts';
import { findSiteAt } from '../../utils/flightDetection/sites';
import { formatClockTime } from '../../utils/time/clockTimes';

interface ContactQuestionsProps {
  contacts: Contact[];
  onToggle(contact: Contact): void;
}

/** Puts each uncertain contact to the pilot, with the likelier answer selected. */
export function ContactQuestions({ contacts, onToggle }: ContactQuestionsProps): ReactNode {
  const { t } = useTranslation();
  const airfields = useAirfields();
  const uncertainContacts = contacts.filter((contact) => !contact.isCertain);
  if (uncertainContacts.length === 0) return null;

  function renderQuestion(contact: Contact): ReactNode {
    const airfield = findSiteAt(airfields, contact.sample);
    const { timestampMs } = contact.sample;
    return (
      <Column key={timestampMs} style={{ paddingBottom: CARD_GAP }}>
        <ListRow
          icon="airplane-landing"
          tone="warning"
          title={t('flightLogger.review.contactTime', {
            time: formatClockTime(timestampMs, 'utc'),
          })}
          caption={airfield ? getShortName(airfield) : t('flightLogger.review.unknownSite')}
        />
        <SegmentedControl
          options={[
            { value: true, label: t('flightLogger.review.landed') },
            { value: false, label: t('flightLogger.review.wentAround') },
          ]}
          value={contact.isLanding}
          onChange={(isLanding) => {
            if (isLanding !== contact.isLanding) onToggle(contact);
          }}
        />
      </Column>
    );
  }

  return (
    <Section title={t('flightLogger.review.contacts')}>
      <ListCard>{uncertainContacts.map(renderQuestion)}</ListCard>
    </Section>
  );
}
