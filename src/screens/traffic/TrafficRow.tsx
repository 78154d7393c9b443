import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Chip } from '../../components/Chip';
import { runDestructiveAction } from '../../components/destructiveActions';
import { IconButton } from '../../components/IconButton';
import { Column, Row } from '../../components/layout';
import { LinkButton } from '../../components/LinkButton';
import { callPhone } from '../../components/links';
import { Text } from '../../components/Text';
import { showErrorToast } from '../../components/toast';
import { Touchable } from '../../components/Touchable';
import { useCompletionMutation, useRemoveBookOutMutation } from '../../state/traffic/traffic';
import { describeMovement, getRegistrationLabel } from '../../utils/ppr/labels';
import type { Movement, TrafficDirection, TrafficEntry } from '../../utils/ppr/types';
import { formatClockTime } from '../../utils/time/clockTimes';

interface TrafficRowProps {
  entry: TrafficEntry;
  direction: TrafficDirection;
}

function CompletionChip({ entry, direction }: TrafficRowProps): ReactNode {
  const { t } = useTranslation();
  const completion = useCompletionMutation(entry);
  const isCompleted = completion.isPending ? completion.variables : entry.completedAt !== null;
  const label = t(`traffic.completed.${direction}`);
  return (
    <Chip
      icon={isCompleted ? 'check-circle' : 'circle-outline'}
      label={label}
      accessibilityLabel={`${getRegistrationLabel(entry.movement)} ${label}`}
      isSelected={isCompleted}
      onPress={() => completion.mutate(!isCompleted, { onError: showErrorToast })}
    />
  );
}

function RemoveBookOutButton({ bookOut }: { bookOut: Movement }): ReactNode {
  const { t } = useTranslation();
  const removal = useRemoveBookOutMutation();
  const registration = getRegistrationLabel(bookOut);
  return (
    <LinkButton
      label={t('traffic.removal.label')}
      accessibilityLabel={t('traffic.removal.labelNamed', { registration })}
      onPress={() =>
        runDestructiveAction({
          label: t('traffic.removal.label'),
          title: t('traffic.removal.title', { registration }),
          message: t('traffic.removal.message'),
          cancelLabel: t('ppr.detail.keep'),
          doneMessage: t('traffic.removal.done', { registration }),
          sendRequest: () => removal.mutateAsync(bookOut.id),
        })
      }
    />
  );
}

function EntryTime({ entry: { estimatedAt, completedAt }, direction }: TrafficRowProps): ReactNode {
  const { t } = useTranslation();
  const instant = completedAt ?? estimatedAt;
  if (instant === null) return <Text variant="caption">{t('traffic.noTime')}</Text>;
  const time = formatClockTime(instant, 'uk');
  return (
    <Text variant="bodyStrong" color={completedAt ? 'success' : 'text'}>
      {t(`traffic.${completedAt ? 'actual' : 'estimated'}.${direction}`, { time })}
    </Text>
  );
}

export function TrafficRow({ entry, direction }: TrafficRowProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { movement } = entry;
  const registration = getRegistrationLabel(movement);
  const heading = (
    <>
      <Text variant="numericValue" numberOfLines={1} adjustsFontSizeToFit>
        {registration}
      </Text>
      <EntryTime entry={entry} direction={direction} />
    </>
  );
  return (
    <Column gap={4} style={styles.row}>
      <Row gap={6}>
        {entry.kind === 'bookOut' ? (
          <Column flex={1}>{heading}</Column>
        ) : (
          <Touchable
            onPress={() => navigation.navigate('OperatorPpr', { pprId: movement.id })}
            style={styles.heading}
          >
            {heading}
          </Touchable>
        )}
        {movement.phone !== '' && (
          <IconButton
            icon="phone-outline"
            color="link"
            label={t('common.callNamed', { name: registration })}
            onPress={() => callPhone(movement.phone)}
          />
        )}
        <CompletionChip key={`${entry.kind}/${movement.id}`} entry={entry} direction={direction} />
      </Row>
      <Row justify="space-between" align="flex-end">
        <Text variant="caption">{describeMovement(movement)}</Text>
        {entry.kind === 'bookOut' && entry.completedAt === null && (
          <RemoveBookOutButton bookOut={movement} />
        )}
      </Row>
      {movement.notes !== '' && (
        <Text variant="caption" color="text">
          {t('ppr.quotedMessage', { message: movement.notes })}
        </Text>
      )}
    </Column>
  );
}

const styles = StyleSheet.create({ row: { paddingVertical: 13 }, heading: { flex: 1 } });
