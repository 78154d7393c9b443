import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ListCard } from '../../../components/Card';
import { copyText } from '../../../components/clipboard';
import { IconButton } from '../../../components/IconButton';
import { ListRow } from '../../../components/ListRow';
import { Section } from '../../../components/Section';
import { useUploadAddress } from '../../../state/weather/stations';

function CopyableRow({ label, value }: { label: string; value: string }): ReactNode {
  const { t } = useTranslation();
  return (
    <ListRow
      title={label}
      caption={value}
      trailing={
        <IconButton
          variant="tile"
          icon="content-copy"
          label={t('weather.station.copy', { label })}
          onPress={() => copyText(value, t('weather.station.copied', { label }))}
        />
      }
    />
  );
}

interface StationSettingsProps {
  stationId: string;
  /** Known only just after it is issued. */
  stationKey: string | undefined;
}

export function StationSettings({ stationId, stationKey }: StationSettingsProps): ReactNode {
  const { t } = useTranslation();
  const { host, path } = useUploadAddress();
  return (
    <Section title={t('weather.station.settings')}>
      <ListCard>
        <ListRow
          title={t('weather.station.protocol')}
          caption={t('weather.station.protocolName')}
        />
        <CopyableRow label={t('weather.station.host')} value={host} />
        <CopyableRow label={t('weather.station.path')} value={path} />
        <CopyableRow label={t('weather.station.stationId')} value={stationId} />
        {stationKey ? (
          <CopyableRow label={t('weather.station.key')} value={stationKey} />
        ) : (
          <ListRow title={t('weather.station.key')} caption={t('weather.station.keyHidden')} />
        )}
      </ListCard>
    </Section>
  );
}
