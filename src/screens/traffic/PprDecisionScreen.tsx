import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Banner } from '../../components/Banner';
import { ListCard } from '../../components/Card';
import { Chip } from '../../components/Chip';
import { ChipGrid } from '../../components/ChipGrid';
import { FormScreen } from '../../components/forms/FormScreen';
import { TextField } from '../../components/forms/TextField';
import { useDiscardGuard } from '../../components/forms/useDiscardGuard';
import { showToast } from '../../components/toast';
import { useDecidePprMutation } from '../../state/traffic/inbox';
import { MAX_MESSAGE_LENGTH } from '../../utils/ppr/formSchemas';
import type { ScreenProps } from '../navigation/types';
import { PprCard } from '../ppr/PprCard';

const SUGGESTIONS = {
  confirmed: ['callAhead', 'bookIn'],
  declined: ['waterlogged', 'full', 'closed'],
} as const;

export function PprDecisionScreen({ route }: ScreenProps<'PprDecision'>): ReactNode {
  const { t } = useTranslation();
  const { ppr, action } = route.params;
  const { registration } = ppr;
  const status = action === 'accept' ? 'confirmed' : 'declined';
  const decision = useDecidePprMutation(ppr.id);
  const { control, formState, getValues, setValue, handleSubmit } = useForm({
    defaultValues: { message: '' },
  });
  const leaveForm = useDiscardGuard(formState.isDirty);

  function appendSentence(sentence: string): void {
    const message = `${getValues('message')} ${sentence}`.trim().slice(0, MAX_MESSAGE_LENGTH);
    setValue('message', message, { shouldDirty: true });
  }

  const sendDecision = handleSubmit(({ message }) =>
    decision.mutate(
      { status, message },
      {
        onSuccess: () => {
          showToast(t(`traffic.decision.done.${action}`, { registration }));
          leaveForm();
        },
      },
    ),
  );

  return (
    <FormScreen
      title={t(`traffic.decision.titles.${action}`)}
      submit={{
        label: t(`traffic.decision.submit.${action}`, { registration }),
        variant: action === 'accept' ? 'primary' : 'destructive',
        onPress: sendDecision,
        isBusy: decision.isPending,
      }}
      submitCount={formState.submitCount}
      error={decision.error}
    >
      <PprCard ppr={ppr} />
      {ppr.source === 'phone' && (
        <Banner tone="warning" icon="phone-outline" message={t('traffic.decision.phoneHint')} />
      )}
      <ListCard>
        <TextField
          multiline
          control={control}
          name="message"
          label={t('traffic.decision.message')}
          placeholder={t('common.optional')}
          maxLength={MAX_MESSAGE_LENGTH}
        />
      </ListCard>
      <ChipGrid>
        {SUGGESTIONS[status].map((name) => {
          const sentence = t(`traffic.decision.suggestions.${name}`);
          return (
            <Chip
              key={name}
              icon="plus"
              label={sentence}
              onPress={() => appendSentence(sentence)}
            />
          );
        })}
      </ChipGrid>
    </FormScreen>
  );
}
