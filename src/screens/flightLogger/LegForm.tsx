import { type ReactNode, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ContactQuestions } from './ContactQuestions';
import { LegSummary } from './LegSummary';
import { useRecordedFlight } from './useRecordedFlight';
import { requestConfirmation } from '../../components/confirmation';
import { attemptLocalSave } from '../../components/toast';
import type { Review } from '../../state/flightLogger/recording';
import { completeLeg } from '../../state/flightLogger/recordingActions';
import { useRuntime } from '../../state/runtimeContext';
import type { Contact } from '../../utils/flightDetection/contacts';
import { changeLandingCount } from '../../utils/flightDetection/legFlight';
import { buildLegTrack } from '../../utils/flightDetection/legTrack';
import { FlightForm } from '../flightForm/FlightForm';
import type { FlightFormModel } from '../flightForm/useFlightForm';

interface LegFormProps {
  review: Review;
  legIndex: number;
  onCompleted(isSaved: boolean): void;
}

/** The flight form for one leg, or for a whole recording that has no legs. */
export function LegForm({ review, legIndex, onCompleted }: LegFormProps): ReactNode {
  const { t } = useTranslation();
  const runtime = useRuntime();
  const { recording, legs, assumedLeg, samples, altitudeOffsetM } = review;
  const [leg, setLeg] = useState(legs[legIndex] ?? assumedLeg);
  const initialFlight = useRecordedFlight(recording, leg);
  const track = useMemo(
    () => (leg ? buildLegTrack(leg, samples, altitudeOffsetM) : undefined),
    [leg, samples, altitudeOffsetM],
  );
  const position = { legIndex, legCount: legs.length };
  const isOneOfSeveral = legs.length > 1;
  const discardKey = isOneOfSeveral ? 'flightLogger.review.skipLeg' : 'flightLogger.discard';

  async function discardLeg(): Promise<boolean> {
    const isConfirmed = await requestConfirmation({
      title: t(`${discardKey}.title`),
      message: t(`${discardKey}.message`),
      confirmLabel: t(`${discardKey}.confirm`),
      isDestructive: true,
    });
    return isConfirmed && attemptLocalSave(completeLeg(runtime, position, null));
  }

  function renderSummary(form: FlightFormModel): ReactNode {
    if (!leg || !track) return null;
    const toggleContact = (toggled: Contact): void => {
      const isLanding = !toggled.isLanding;
      setLeg({
        ...leg,
        contacts: leg.contacts.map((contact) =>
          contact === toggled ? { ...contact, isLanding } : contact,
        ),
      });
      form.updateValues(changeLandingCount(form.flight, toggled.sample, isLanding ? 1 : -1));
    };
    return (
      <>
        <LegSummary flight={form.flight} leg={leg} samples={samples} track={track} />
        <ContactQuestions contacts={leg.contacts} onToggle={toggleContact} />
      </>
    );
  }

  return (
    <FlightForm
      title={
        isOneOfSeveral
          ? t('flightLogger.review.legTitle', { number: legIndex + 1, total: legs.length })
          : t('flightLogger.review.title')
      }
      submitLabel={t('flightLogger.review.save')}
      initialFlight={initialFlight}
      saveFlight={(flight) => completeLeg(runtime, position, { flight, track })}
      onSaved={() => onCompleted(true)}
      discard={{
        label: t(`${discardKey}.action`),
        discardFlight: discardLeg,
        onDiscarded: () => onCompleted(false),
      }}
      renderSummary={renderSummary}
    />
  );
}
