import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Button } from '../../../components/Button';
import { runDestructiveAction } from '../../../components/destructiveActions';
import { Column, Row } from '../../../components/layout';
import { LinkButton } from '../../../components/LinkButton';
import { ListRow } from '../../../components/ListRow';
import { Text } from '../../../components/Text';
import { CARD_GAP, CARD_PADDING } from '../../../components/theme/metrics';
import { showErrorToast, showToast } from '../../../components/toast';
import {
  type AccessDecision,
  type OperatorAccessRequest,
  useDecideAccessMutation,
} from '../../../state/operator/privateAccess';
import { formatUkDate } from '../../../utils/time/dayLabels';

export function AccessRequestRow({ request }: { request: OperatorAccessRequest }): ReactNode {
  const { t } = useTranslation();
  const decision = useDecideAccessMutation(request.id);
  const name = request.pilotName || request.pilotEmail;
  const pilot = { title: name, caption: request.pilotName ? request.pilotEmail : undefined };
  const pendingDecision = decision.isPending ? decision.variables : null;

  function decideAccess(status: AccessDecision): void {
    if (decision.isPending) return;
    // The row unmounts when its status changes, which would drop the callbacks of `mutate`.
    decision
      .mutateAsync(status)
      .then(() => showToast(t(`operator.access.decided.${status}`, { name })), showErrorToast);
  }

  function revokeAccess(): Promise<void> {
    return runDestructiveAction({
      label: t('operator.access.revoke'),
      title: t('operator.access.revokeTitle', { name }),
      message: t('operator.access.revokeMessage'),
      doneMessage: t('operator.access.decided.revoked', { name }),
      sendRequest: () => decision.mutateAsync('revoked'),
    });
  }

  if (request.status !== 'requested') {
    const action = request.status === 'approved' ? 'revoke' : 'approve';
    return (
      <ListRow
        {...pilot}
        trailing={
          <LinkButton
            label={t(`operator.access.${action}`)}
            accessibilityLabel={t(`operator.access.${action}Named`, { name })}
            onPress={action === 'revoke' ? revokeAccess : () => decideAccess('approved')}
          />
        }
      />
    );
  }
  return (
    <>
      <ListRow
        {...pilot}
        trailing={<Text variant="caption">{formatUkDate(request.createdAt, 'dayMonth')}</Text>}
      />
      <Column style={styles.decision}>
        {request.message !== '' && <Text>{request.message}</Text>}
        <Row>
          <Button
            flex={1}
            variant="secondary"
            label={t('operator.access.decline')}
            isBusy={pendingDecision === 'revoked'}
            onPress={() => decideAccess('revoked')}
          />
          <Button
            flex={1}
            label={t('operator.access.approve')}
            isBusy={pendingDecision === 'approved'}
            onPress={() => decideAccess('approved')}
          />
        </Row>
      </Column>
    </>
  );
}

const styles = StyleSheet.create({ decision: { gap: CARD_GAP, paddingBottom: CARD_PADDING } });
