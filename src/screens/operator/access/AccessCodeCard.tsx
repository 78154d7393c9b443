import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../../components/Button';
import { SummaryCard } from '../../../components/Card';
import { copyText } from '../../../components/clipboard';
import { requestConfirmation } from '../../../components/confirmation';
import { Row } from '../../../components/layout';
import { Stat } from '../../../components/Stat';
import { showErrorToast } from '../../../components/toast';
import {
  useAccessCodeQuery,
  useReplaceAccessCodeMutation,
} from '../../../state/operator/privateAccess';
import { formatAccessCode } from '../../../utils/airfields/accessCodes';
import { getShortName } from '../../../utils/airfields/names';
import type { Airfield } from '../../../utils/airfields/types';
import { UNKNOWN_VALUE } from '../../../utils/format/text';

export function AccessCodeCard({ airfield }: { airfield: Airfield }): ReactNode {
  const { t } = useTranslation();
  const { data } = useAccessCodeQuery(airfield.id);
  const replaceCode = useReplaceAccessCodeMutation(airfield.id);
  const code = data ? formatAccessCode(data.accessCode) : UNKNOWN_VALUE;

  async function confirmReplacement(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: t('operator.access.replaceTitle'),
      message: t('operator.access.replaceMessage'),
      confirmLabel: t('operator.access.replaceConfirm'),
    });
    if (isConfirmed) replaceCode.mutate(undefined, { onError: showErrorToast });
  }

  return (
    <SummaryCard>
      <Stat
        size="title"
        label={t('operator.access.code', { name: getShortName(airfield) })}
        value={code}
      />
      <Row>
        <Button
          flex={1}
          variant="secondary"
          icon="content-copy"
          label={t('operator.access.copy')}
          isDisabled={!data}
          onPress={() => copyText(code, t('operator.access.copied'))}
        />
        <Button
          flex={1}
          variant="secondary"
          label={t('operator.access.replace')}
          isBusy={replaceCode.isPending}
          onPress={confirmReplacement}
        />
      </Row>
    </SummaryCard>
  );
}
