import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Share, StyleSheet } from 'react-native';

import { Button } from '../Button';
import { SummaryCard } from '../Card';
import { copyText } from '../clipboard';
import { Column, Row } from '../layout';
import { Text } from '../Text';

interface InviteCodeCardProps {
  code: string;
  /** The text for the share sheet. It should contain `code`. */
  shareMessage: string;
}

export function InviteCodeCard({ code, shareMessage }: InviteCodeCardProps): ReactNode {
  const { t } = useTranslation();
  const halfLength = code.length / 2;

  function copyCode(): void {
    copyText(code, t('invites.copied'));
  }

  function shareCode(): void {
    Share.share({ message: shareMessage }).catch(copyCode);
  }

  return (
    <SummaryCard>
      <Column align="center" gap={2}>
        <Text variant="title" style={styles.code}>
          {code.slice(0, halfLength)} {code.slice(halfLength)}
        </Text>
        <Text variant="caption" align="center">
          {t('invites.caption')}
        </Text>
      </Column>
      <Row>
        <Button
          flex={1}
          variant="secondary"
          icon="content-copy"
          label={t('invites.copy')}
          onPress={copyCode}
        />
        <Button flex={1} icon="export-variant" label={t('invites.share')} onPress={shareCode} />
      </Row>
    </SummaryCard>
  );
}

const styles = StyleSheet.create({ code: { letterSpacing: 4 } });
