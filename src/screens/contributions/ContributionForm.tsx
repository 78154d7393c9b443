import type { ReactNode } from 'react';
import { type FieldValues, FormProvider, type UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { FormScreen } from '../../components/forms/FormScreen';
import { useDiscardGuard } from '../../components/forms/useDiscardGuard';
import { Screen } from '../../components/Screen';
import { SignInPrompt } from '../../components/SignInPrompt';
import { Text } from '../../components/Text';
import { showToast } from '../../components/toast';
import { useIsSignedIn } from '../../state/account/profile';
import { useSubmitContributionMutation } from '../../state/contributions/contributions';
import { hasErrorCode } from '../../utils/api/errors';
import type { ContributionDraft } from '../../utils/contributions/types';
import { DetailsConflictSheet } from '../airfieldEditing/conflictSheets';

export function ContributorSignInPrompt(): ReactNode {
  const { t } = useTranslation();
  return (
    <SignInPrompt
      icon="hand-heart-outline"
      title={t('contributions.signInTitle')}
      message={t('contributions.signInMessage')}
    />
  );
}

interface ContributionFormProps<Values extends FieldValues, Output> {
  title: string;
  form: UseFormReturn<Values, unknown, Output>;
  /** Returns null to send nothing. */
  createDraft(values: Output): ContributionDraft | null;
  children: ReactNode;
}

/** Sends `form` for review, and provides it to `children`. A guest is asked to sign in first. */
export function ContributionForm<Values extends FieldValues, Output>({
  title,
  form,
  createDraft,
  children,
}: ContributionFormProps<Values, Output>): ReactNode {
  const { t } = useTranslation();
  const isSignedIn = useIsSignedIn();
  const submission = useSubmitContributionMutation();
  const leaveForm = useDiscardGuard(form.formState.isDirty);
  const refusedDraft = hasErrorCode(submission.error, 'edit_conflict')
    ? submission.variables
    : null;

  function sendDraft(draft: ContributionDraft): void {
    submission.mutate(draft, {
      onSuccess: () => {
        showToast(t('contributions.sent'));
        leaveForm();
      },
    });
  }

  const sendForReview = form.handleSubmit((values) => {
    const draft = createDraft(values);
    if (draft) sendDraft(draft);
  });

  if (!isSignedIn) {
    return (
      <Screen kind="modal" title={title}>
        <ContributorSignInPrompt />
      </Screen>
    );
  }
  return (
    <FormScreen
      title={title}
      submit={{
        label: t('contributions.submit'),
        onPress: sendForReview,
        isBusy: submission.isPending,
      }}
      submitCount={form.formState.submitCount}
      error={submission.error}
    >
      <FormProvider {...form}>{children}</FormProvider>
      <Text variant="caption" align="center">
        {t('contributions.reviewHint')}
      </Text>
      {refusedDraft?.proposal.kind === 'correction' && refusedDraft.previousValues && (
        <DetailsConflictSheet
          airfieldId={refusedDraft.proposal.airfieldId}
          changes={refusedDraft.proposal.changes}
          previousValues={refusedDraft.previousValues}
          onReplace={(previousValues) => sendDraft({ ...refusedDraft, previousValues })}
          onClose={submission.reset}
        />
      )}
    </FormScreen>
  );
}
