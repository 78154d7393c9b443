import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Card, ListCard } from '../../components/Card';
import { Icon } from '../../components/Icon';
import { Row } from '../../components/layout';
import { ListRow } from '../../components/ListRow';
import { Sheet } from '../../components/Sheet';
import { Text } from '../../components/Text';
import type { ClassRule } from '../../utils/recency/recency';

/** Opens a sheet that names each rule in use. */
export function RulesCard({ rule }: { rule: ClassRule }): ReactNode {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <ListCard>
        <ListRow
          icon="information-outline"
          title={t('recency.rules.title')}
          caption={t('recency.rules.caption')}
          onPress={() => setIsOpen(true)}
        />
      </ListCard>
      {isOpen && (
        <Sheet title={t('recency.rules.title')} onClose={() => setIsOpen(false)}>
          {([rule, 'passengers', 'general'] as const).map((name) => (
            <Card key={name} gap={8}>
              <View>
                <Text role="heading" variant="bodyStrong">
                  {t(`recency.rules.${name}.title`)}
                </Text>
                <Text variant="caption">{t(`recency.rules.${name}.source`)}</Text>
              </View>
              {t(`recency.rules.${name}.points`, { returnObjects: true }).map((point) => (
                <Row key={point} gap={4} align="flex-start">
                  <Icon name="circle-small" size={21} color="textSecondary" />
                  <Text>{point}</Text>
                </Row>
              ))}
            </Card>
          ))}
        </Sheet>
      )}
    </>
  );
}
