import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { AircraftSection } from './AircraftSection';
import { CostRows } from './CostRows';
import { DetailRows } from './DetailRows';
import { RoleSection } from './RoleSection';
import { RouteSection } from './RouteSection';
import { useFlightConfirmation } from './useFlightConfirmation';
import { type FlightFormModel, useFlightForm } from './useFlightForm';
import { Button } from '../../components/Button';
import { ListCard } from '../../components/Card';
import { DateChips } from '../../components/forms/DateChips';
import { FieldError } from '../../components/forms/FieldError';
import { FormScreen } from '../../components/forms/FormScreen';
import { StepperRow } from '../../components/forms/StepperRow';
import { useDiscardGuard } from '../../components/forms/useDiscardGuard';
import { IconButton } from '../../components/IconButton';
import { attemptLocalSave, showToast } from '../../components/toast';
import { useToday } from '../../state/clock';
import { useRecord } from '../../state/logbook/records';
import type { Flight } from '../../utils/logbook/records';
import { addDays } from '../../utils/time/plainDates';
import { SyndicateSection } from '../syndicates/logbookLink/SyndicateSection';
import { useSyndicateLink } from '../syndicates/logbookLink/useSyndicateLink';

interface FlightFormProps {
  title: string;
  submitLabel: string;
  /** Read when the form mounts. Change the form's `key` to load another flight. */
  initialFlight: Flight;
  saveFlight(flight: Flight): Promise<void>;
  /** Runs after a save. The default goes back. */
  onSaved?(flight: Flight): void;
  /** Adds a "Save and add another" button, and runs after its save. */
  onAddAnother?(flight: Flight): void;
  /** Adds a header button. `onDiscarded` runs if `discardFlight` resolves to true. */
  discard?: { label: string; discardFlight(): Promise<boolean>; onDiscarded(): void };
  /** Content above the fields. */
  renderSummary?(form: FlightFormModel): ReactNode;
}

export function FlightForm({
  title,
  submitLabel,
  initialFlight,
  saveFlight,
  onSaved,
  onAddAnother,
  discard,
  renderSummary,
}: FlightFormProps): ReactNode {
  const { t } = useTranslation();
  const today = useToday();
  const isNew = useRecord('flight', initialFlight.id) === undefined;
  const form = useFlightForm(initialFlight, isNew);
  const { values, flight, formState, updateValues } = form;
  const link = useSyndicateLink(flight, initialFlight, isNew);
  const leaveForm = useDiscardGuard(formState.isDirty || link.isDirty);
  const confirmFlight = useFlightConfirmation();

  function submitFlight(onSuccess: () => void): Promise<void> {
    return form.handleSubmit(async () => {
      if (!(await link.validateReadings()) || !(await confirmFlight(flight))) return;
      if (!(await attemptLocalSave(link.saveLinkedFlight(saveFlight)))) return;
      showToast(t('flightForm.saved'));
      onSuccess();
    }, link.validateReadings)();
  }

  async function requestDiscard(): Promise<void> {
    if (discard && (await discard.discardFlight())) leaveForm(discard.onDiscarded);
  }

  return (
    <FormScreen
      title={title}
      submit={{
        label: submitLabel,
        isBusy: formState.isSubmitting,
        onPress: () => submitFlight(() => leaveForm(onSaved && (() => onSaved(flight)))),
      }}
      submitCount={formState.submitCount}
      actions={
        discard && (
          <IconButton icon="trash-can-outline" label={discard.label} onPress={requestDiscard} />
        )
      }
    >
      {renderSummary?.(form)}
      <DateChips
        shortcuts={[
          { value: today, label: t('common.today') },
          { value: addDays(today, -1), label: t('common.yesterday') },
        ]}
        maxDate={today}
        value={values.date}
        onChange={(date) => updateValues({ date })}
      />
      <FieldError message={formState.errors.date?.message} />
      <AircraftSection form={form} />
      <RouteSection form={form} isSyndicateFlight={link.isLinked} />
      <SyndicateSection link={link} />
      <RoleSection form={form} />
      <ListCard>
        <StepperRow
          label={t('flightForm.landings')}
          caption={
            flight.nightLandingCount > 0
              ? t('flightForm.nightLandingsCaption', { count: flight.nightLandingCount })
              : undefined
          }
          value={values.landingCount}
          onChange={(landingCount) => updateValues({ landingCount })}
        />
        <CostRows form={form} flight={link.flight} isSyndicateFlight={link.isLinked} />
        <DetailRows form={form} />
      </ListCard>
      {onAddAnother && (
        <Button
          variant="secondary"
          label={t('flightForm.saveAndAdd')}
          isDisabled={formState.isSubmitting}
          onPress={() => submitFlight(() => onAddAnother(flight))}
        />
      )}
    </FormScreen>
  );
}
