import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Image, StyleSheet } from 'react-native';

import { radii } from '../../components/theme/metrics';
import { useTheme } from '../../components/theme/theme';
import { usePhotoUrl } from '../../state/airfieldEditing/photos';
import { getShortName } from '../../utils/airfields/names';
import type { Airfield } from '../../utils/airfields/types';

/** Renders nothing if the airfield has no photo or it cannot be downloaded. */
export function AirfieldPhoto({ airfield }: { airfield: Airfield }): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const url = usePhotoUrl(airfield.id);
  const [failedUrl, setFailedUrl] = useState<string | null>(null);
  if (url === null || url === failedUrl) return null;
  return (
    <Image
      accessible
      aria-label={t('airfieldEditing.photo.label', { name: getShortName(airfield) })}
      source={{ uri: url }}
      onError={() => setFailedUrl(url)}
      style={[styles.photo, { backgroundColor: colors.surfaceMuted }]}
    />
  );
}

const styles = StyleSheet.create({
  photo: { width: '100%', aspectRatio: 16 / 9, borderRadius: radii.card },
});
