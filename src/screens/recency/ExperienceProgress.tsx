import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Icon } from '../../components/Icon';
import { Row } from '../../components/layout';
import { ProgressBar } from '../../components/ProgressBar';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { formatDuration } from '../../utils/format/durations';
import { type Experience, isMet, type Requirement } from '../../utils/recency/requirements';
import { formatDate } from '../../utils/time/plainDates';
import { useFlightListLink } from '../logbook/useFlightListLink';

function RequirementRow({ requirement }: { requirement: Requirement }): ReactNode {
  const { t } = useTranslation();
  const openFlightList = useFlightListLink();
  const { name, required, achieved, flights } = requirement;
  // Always H:MM, because decimal hours would show 11:58 as "12.0 of 12.0".
  const formatAmount = (amount: number): string =>
    name === 'circuits' ? String(amount) : formatDuration(amount);
  const title = t(`recency.requirements.${name}`);
  const progress = t('recency.progress', {
    achieved: formatAmount(Math.min(achieved, required)),
    required: formatAmount(required),
  });
  return (
    <Touchable
      aria-label={`${title} ${progress}`}
      onPress={() => openFlightList(title, flights)}
      style={styles.row}
    >
      <Row gap={4}>
        <Text style={styles.title}>{title}</Text>
        {isMet(requirement) && <Icon name="check-circle" size={16} color="success" />}
        <Text variant="bodyStrong">{progress}</Text>
      </Row>
      <ProgressBar
        fraction={achieved / required}
        color={isMet(requirement) ? 'success' : 'warningFill'}
      />
    </Touchable>
  );
}

export function ExperienceProgress({ experience }: { experience: Experience }): ReactNode {
  const { t } = useTranslation();
  return (
    <>
      <View style={styles.rows}>
        {experience.requirements.map((requirement) => (
          <RequirementRow key={requirement.name} requirement={requirement} />
        ))}
      </View>
      {experience.notes.map(({ name, date }) => (
        <Row key={name} align="flex-start">
          <Icon name="information-outline" size={17} color="textSecondary" />
          <Text variant="caption">
            {t(`recency.notes.${name}`, { date: date && formatDate(date) })}
          </Text>
        </Row>
      ))}
    </>
  );
}

const styles = StyleSheet.create({
  rows: { marginTop: -6, marginBottom: -4 },
  row: { gap: 5, paddingVertical: 6.5 },
  title: { flex: 1 },
});
