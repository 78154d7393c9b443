import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { Banner } from '../../components/Banner';
import { Card, ListCard } from '../../components/Card';
import { SelectRow } from '../../components/forms/SelectRow';
import { SwitchRow } from '../../components/forms/SwitchRow';
import { IconTile } from '../../components/IconTile';
import { Row } from '../../components/layout';
import { ListRow } from '../../components/ListRow';
import type { Option } from '../../components/OptionSheet';
import { Section } from '../../components/Section';
import { SegmentedControl } from '../../components/SegmentedControl';
import { Text } from '../../components/Text';
import { useToday } from '../../state/clock';
import { type ImportDraft, updateAnswers } from '../../state/logbookImport/importDraft';
import { formatDuration } from '../../utils/format/durations';
import { t } from '../../utils/i18n';
import { DATE_ORDERS, parseCellDate } from '../../utils/logbookImport/cellDates';
import { DURATION_UNITS, parseCellDuration } from '../../utils/logbookImport/cellFigures';
import {
  type ImportChoices,
  listRelevantQuestions,
  type Question,
  QUESTIONS,
} from '../../utils/logbookImport/choices';
import { hasFieldGroup } from '../../utils/logbookImport/fieldGroups';
import { CLOCK_ZONES } from '../../utils/time/clockTimes';
import { formatDate } from '../../utils/time/plainDates';

type Answer = ImportChoices[Question];

const ANSWERS = { dateOrder: DATE_ORDERS, durationUnit: DURATION_UNITS, clockZone: CLOCK_ZONES };

function listAnswerOptions(question: Question): Option<Answer>[] {
  return ANSWERS[question].map((value) => ({ value, label: t(`logbookImport.answers.${value}`) }));
}

/** Offers `1.30` as `1:18` and `1:30`, which is easier to answer than the names of the units. */
function listReadings(question: Question, example: string, today: string): Option<Answer>[] {
  switch (question) {
    case 'dateOrder':
      return DATE_ORDERS.map((dateOrder) => {
        const date = parseCellDate(example, { dateOrder, today });
        const label = date ? formatDate(date) : t(`logbookImport.answers.${dateOrder}`);
        return { value: dateOrder, label };
      });
    case 'durationUnit':
      return (['hours', 'hoursDotMinutes'] as const).map((value) => ({
        value,
        label: formatDuration(parseCellDuration(example, value) ?? 0),
      }));
    case 'clockZone':
      return listAnswerOptions(question);
  }
}

function getAnswerProps(
  draft: ImportDraft,
  question: Question,
): { value: Answer; onChange(value: Answer): void } {
  return {
    value: draft.answers[question] ?? draft.suggestion.choices[question],
    onChange: (value) => updateAnswers(draft, { [question]: value }),
  };
}

/** Asks about what the file leaves open, and says what it lacks. */
export function QuestionCards({ draft }: { draft: ImportDraft }): ReactNode {
  const navigation = useNavigation();
  const today = useToday();
  const { choices, openQuestions } = draft.suggestion;
  return (
    <>
      {QUESTIONS.map((question) => {
        const example = openQuestions[question];
        if (example === undefined) return null;
        const options = listReadings(question, example, today);
        return (
          <Card key={question}>
            <Row gap={12}>
              <IconTile icon="help" tone="warning" />
              <Text variant="bodyStrong">
                {t(`logbookImport.questions.${question}.question`, { example })}
              </Text>
            </Row>
            <SegmentedControl options={options} {...getAnswerProps(draft, question)} />
          </Card>
        );
      })}
      {!hasFieldGroup(choices.fields, 'landings') && (
        <ListCard>
          <SwitchRow
            icon="airplane-landing"
            title={t('logbookImport.preview.oneLanding')}
            caption={t('logbookImport.preview.oneLandingCaption')}
            value={draft.answers.assumesOneLanding ?? choices.assumesOneLanding}
            onChange={(assumesOneLanding) => updateAnswers(draft, { assumesOneLanding })}
          />
        </ListCard>
      )}
      {!hasFieldGroup(choices.fields, 'role') && (
        <Banner icon="information-outline" message={t('logbookImport.preview.noRoleColumn')} />
      )}
      {choices.fields.includes('p2') && !hasFieldGroup(choices.fields, 'dual') && (
        <Banner
          tone="warning"
          icon="alert-outline"
          message={t('logbookImport.preview.p2WithoutDual')}
          action={{
            label: t('logbookImport.columns.row'),
            onPress: () => navigation.navigate('ImportColumns'),
          }}
        />
      )}
    </>
  );
}

export function ChoicesCard({ draft }: { draft: ImportDraft }): ReactNode {
  const navigation = useNavigation();
  const { fields } = draft.suggestion.choices;
  const filledFields = fields.filter((_, index) => draft.file.columns[index]?.sampleValues.length);
  return (
    <Section title={t('logbookImport.preview.settings')}>
      <ListCard>
        <ListRow
          title={t('logbookImport.columns.row')}
          value={t('logbookImport.columns.matchedCount', {
            matchedCount: filledFields.filter(Boolean).length,
            columnCount: filledFields.length,
          })}
          onPress={() => navigation.navigate('ImportColumns')}
        />
        {listRelevantQuestions(draft.file, fields).map((question) => (
          <SelectRow
            key={question}
            title={t(`logbookImport.questions.${question}.title`)}
            options={listAnswerOptions(question)}
            {...getAnswerProps(draft, question)}
          />
        ))}
      </ListCard>
    </Section>
  );
}
