import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Image, StyleSheet } from 'react-native';

import { ListCard } from '../../../components/Card';
import { openLink } from '../../../components/links';
import { ListRow } from '../../../components/ListRow';
import { Section } from '../../../components/Section';
import { radii } from '../../../components/theme/metrics';

// Phones refuse to load an image over plain HTTP.
const IMAGE_URL_PATTERN = /^https:\/\/[^?#]+\.(jpe?g|png|webp)([?#]|$)/i;

/** Links to the webcam, and also shows it if `url` is that of an image. */
export function WebcamSection({ url }: { url: string }): ReactNode {
  const { t } = useTranslation();
  const [hasImageFailed, setHasImageFailed] = useState(false);
  return (
    <Section title={t('weather.webcam.title')}>
      {IMAGE_URL_PATTERN.test(url) && !hasImageFailed && (
        <Image
          accessible
          aria-label={t('weather.webcam.title')}
          source={{ uri: url, cache: 'reload' }}
          onError={() => setHasImageFailed(true)}
          style={styles.image}
        />
      )}
      <ListCard>
        <ListRow
          icon="webcam"
          title={t('weather.webcam.open')}
          caption={t('weather.webcam.caption')}
          onPress={() => openLink(url)}
        />
      </ListCard>
    </Section>
  );
}

const styles = StyleSheet.create({
  image: { width: '100%', aspectRatio: 16 / 9, borderRadius: radii.card },
});
