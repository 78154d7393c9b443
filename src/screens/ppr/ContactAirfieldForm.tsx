import type { ReactNode } from 'react';
import { FormProvider, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { AirfieldWarnings } from './AirfieldWarnings';
import { ContactCard } from './form/ContactCard';
import { FlightSection } from './form/FlightSection';
import { DepartureTimeSection, VisitTimesSection } from './form/timeSections';
import { AirfieldSummary } from '../../components/airfields/AirfieldSummary';
import { Banner } from '../../components/Banner';
import { ListCard } from '../../components/Card';
import { copyText } from '../../components/clipboard';
import { FormScreen } from '../../components/forms/FormScreen';
import { useDiscardGuard } from '../../components/forms/useDiscardGuard';
import { callPhone, openLink } from '../../components/links';
import { ListRow } from '../../components/ListRow';
import { Section } from '../../components/Section';
import { useProfile } from '../../state/account/profile';
import type { Airfield } from '../../utils/airfields/types';
import { buildEmailUrl, composeDetails, getFormUrlValues } from '../../utils/ppr/contactMessage';
import type { MovementFormValues } from '../../utils/ppr/formSchemas';
import { fillFormUrl } from '../../utils/ppr/formUrl';
import type { MovementKind } from '../../utils/ppr/types';
import { BriefingSection } from '../airfields/page/BriefingSection';
import { VisitingSection } from '../airfields/page/VisitingSection';

interface ContactProps {
  kind: MovementKind;
  airfield: Airfield;
}

function ContactOptions({
  kind,
  airfield,
  exportValues,
}: ContactProps & { exportValues(): MovementFormValues }): ReactNode {
  const { t } = useTranslation();
  const pilotEmail = useProfile()?.email ?? '';
  const { phone, email, websiteUrl } = airfield;
  const template = kind === 'ppr' ? airfield.pprFormUrlTemplate : null;
  if (!phone && !email && !websiteUrl && !template) {
    return <Banner icon="information-outline" message={t('ppr.contact.unknown')} />;
  }
  return (
    <ListCard>
      {phone && (
        <ListRow
          icon="phone-outline"
          title={t('common.callNamed', { name: phone })}
          onPress={() => callPhone(phone)}
        />
      )}
      {template && (
        <ListRow
          icon="form-select"
          title={t('ppr.contact.form')}
          caption={template.includes('{') ? t('ppr.contact.formCaption') : undefined}
          onPress={() =>
            openLink(fillFormUrl(template, getFormUrlValues(exportValues(), pilotEmail)))
          }
        />
      )}
      {email && (
        <ListRow
          icon="email-outline"
          title={t('ppr.contact.email')}
          caption={t('ppr.contact.emailCaption')}
          onPress={() => openLink(buildEmailUrl(email, kind, exportValues()))}
        />
      )}
      {websiteUrl && !template && (
        <ListRow icon="web" title={t('ppr.contact.website')} onPress={() => openLink(websiteUrl)} />
      )}
    </ListCard>
  );
}

/** For an airfield without an operator. Nothing is sent to the server. */
export function ContactAirfieldForm({
  kind,
  airfield,
  defaultValues,
}: ContactProps & { defaultValues: MovementFormValues }): ReactNode {
  const { t } = useTranslation();
  const form = useForm({ defaultValues });
  useDiscardGuard(form.formState.isDirty);

  /** Once the details have left the app, closing the form loses nothing. */
  function exportValues(): MovementFormValues {
    const values = form.getValues();
    form.reset(values);
    return values;
  }

  return (
    <FormProvider {...form}>
      <FormScreen
        title={t(`ppr.titles.${kind}`)}
        submit={{
          icon: 'content-copy',
          variant: 'secondary',
          label: t('ppr.contact.copy'),
          onPress: () => copyText(composeDetails(kind, exportValues()), t('ppr.contact.copied')),
        }}
        submitCount={0}
      >
        <AirfieldSummary airfield={airfield} caption={t('ppr.contact.caption')} />
        <AirfieldWarnings airfield={airfield} />
        {kind === 'ppr' ? <VisitTimesSection /> : <DepartureTimeSection />}
        <Section title={t('ppr.contact.title')}>
          <ContactOptions kind={kind} airfield={airfield} exportValues={exportValues} />
        </Section>
        <FlightSection placeName={kind === 'ppr' ? 'origin' : 'destination'} />
        <ContactCard />
        {kind === 'ppr' && <BriefingSection airfield={airfield} />}
        {kind === 'ppr' && <VisitingSection airfield={airfield} />}
      </FormScreen>
    </FormProvider>
  );
}
