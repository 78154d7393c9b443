/** After an `edit_conflict`, these show the other person's change before it can be replaced. */

import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { NoticeRow } from './NoticeRow';
import { Button } from '../../components/Button';
import { ListCard } from '../../components/Card';
import { Section } from '../../components/Section';
import { Sheet } from '../../components/Sheet';
import { useAirfield, useGuideSyncQuery } from '../../state/airfields/guide';
import {
  type AirfieldDetails,
  hasConflict,
  pickChanges,
  pickPreviousValues,
} from '../../utils/airfieldEditing/details';
import { isSameNotice } from '../../utils/airfieldEditing/noticeForm';
import type { Airfield, Notice } from '../../utils/airfields/types';
import { ChangeCards } from '../contributions/ChangeCards';

/** Syncs the guide on mounting, since a conflict means that the stored airfield is outdated. */
function useRefreshedAirfield(airfieldId: string): Airfield | undefined {
  useGuideSyncQuery();
  return useAirfield(airfieldId);
}

interface ConflictSheetProps {
  onReplace(): void;
  onClose(): void;
  children: ReactNode;
}

function ConflictSheet({ onReplace, onClose, children }: ConflictSheetProps): ReactNode {
  const { t } = useTranslation();
  return (
    <Sheet title={t('airfieldEditing.conflict.title')} onClose={onClose}>
      {children}
      <Button label={t('airfieldEditing.conflict.keepEditing')} onPress={onClose} />
      <Button variant="surface" label={t('airfieldEditing.conflict.replace')} onPress={onReplace} />
    </Sheet>
  );
}

interface EditConflictProps<Values> {
  airfieldId: string;
  /** What the refused request sent. The sheet opens once the guide has synced other values. */
  previousValues: Values;
  onReplace(currentValues: Values): void;
  onClose(): void;
}

export function DetailsConflictSheet({
  airfieldId,
  changes,
  previousValues,
  onReplace,
  onClose,
}: EditConflictProps<AirfieldDetails> & { changes: AirfieldDetails }): ReactNode {
  const { t } = useTranslation();
  const airfield = useRefreshedAirfield(airfieldId);
  if (!airfield || !hasConflict(changes, previousValues, airfield)) return null;
  return (
    <ConflictSheet
      onReplace={() => onReplace(pickPreviousValues(airfield, changes))}
      onClose={onClose}
    >
      <ChangeCards
        oldLabel={t('contributions.detail.now')}
        oldValues={airfield}
        newLabel={t('airfieldEditing.conflict.yours')}
        newValues={pickChanges(airfield, changes)}
      />
    </ConflictSheet>
  );
}

export function NoticeConflictSheet({
  airfieldId,
  previousValues,
  onReplace,
  onClose,
}: EditConflictProps<Notice>): ReactNode {
  const { t } = useTranslation();
  const notice = useRefreshedAirfield(airfieldId)?.notices.find(
    ({ id }) => id === previousValues.id,
  );
  if (!notice || isSameNotice(notice, previousValues)) return null;
  return (
    <ConflictSheet onReplace={() => onReplace(notice)} onClose={onClose}>
      <Section title={t('contributions.detail.now')}>
        <ListCard>
          <NoticeRow notice={notice} />
        </ListCard>
      </Section>
    </ConflictSheet>
  );
}
