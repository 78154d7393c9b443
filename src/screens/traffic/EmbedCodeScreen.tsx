import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components/Button';
import { Card, ListCard, SummaryCard } from '../../components/Card';
import { copyText } from '../../components/clipboard';
import { openLink } from '../../components/links';
import { ListRow } from '../../components/ListRow';
import { Screen } from '../../components/Screen';
import { Section } from '../../components/Section';
import { SegmentedControl } from '../../components/SegmentedControl';
import { Text } from '../../components/Text';
import { useEmbedUrl } from '../../state/traffic/traffic';
import { buildEmbedCode } from '../../utils/ppr/embedCode';
import type { MovementKind } from '../../utils/ppr/types';
import type { ScreenProps } from '../navigation/types';

const KINDS: MovementKind[] = ['ppr', 'bookOut'];

export function EmbedCodeScreen({ route }: ScreenProps<'EmbedCode'>): ReactNode {
  const { t } = useTranslation();
  const [kind, setKind] = useState<MovementKind>('ppr');
  const url = useEmbedUrl(route.params.airfieldId, kind);
  const code = buildEmbedCode(url, kind);
  return (
    <Screen
      title={t('traffic.embed.title')}
      footer={
        <Button
          icon="content-copy"
          label={t('traffic.embed.copyCode')}
          onPress={() => copyText(code, t('traffic.embed.copied'))}
        />
      }
    >
      <SummaryCard gap={4}>
        <Text variant="subtitle">{t('traffic.embed.heading')}</Text>
        <Text color="textSecondary">{t('traffic.embed.message')}</Text>
      </SummaryCard>
      <SegmentedControl
        options={KINDS.map((value) => ({ value, label: t(`traffic.embed.kinds.${value}`) }))}
        value={kind}
        onChange={setKind}
      />
      <Section title={t('traffic.embed.code')}>
        <Card>
          <Text selectable variant="monospace">
            {code}
          </Text>
        </Card>
      </Section>
      <ListCard>
        <ListRow
          icon="eye-outline"
          title={t('traffic.embed.preview')}
          onPress={() => openLink(url)}
        />
        <ListRow
          icon="link-variant"
          title={t('traffic.embed.copyLink')}
          hasChevron={false}
          onPress={() => copyText(url, t('traffic.embed.copied'))}
        />
      </ListCard>
    </Screen>
  );
}
