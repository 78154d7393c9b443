import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { IconButton } from '../IconButton';
import { Row } from '../layout';
import { Figure } from '../Stat';
import { Text } from '../Text';
import { Touchable } from '../Touchable';
import { FieldError } from './FieldError';

interface PickerFieldProps {
  label: string;
  value: string | null;
  /** Small text after the value, such as the name that goes with an ICAO code. */
  detail?: string;
  placeholder: string;
  errorMessage?: string;
  onPress(): void;
  onClear?(): void;
}

/** Looks like a TextField, but opens a picker. */
export function PickerField({
  label,
  value,
  detail,
  placeholder,
  errorMessage,
  onPress,
  onClear,
}: PickerFieldProps): ReactNode {
  const { t } = useTranslation();
  return (
    <View style={styles.field}>
      <Row>
        <Touchable
          aria-label={[label, value, detail].filter(Boolean).join(' ')}
          onPress={() => onPress()}
          style={styles.target}
        >
          <Text variant="caption" color={errorMessage ? 'danger' : 'textSecondary'}>
            {label}
          </Text>
          {value ? (
            <Figure value={value} unit={detail} />
          ) : (
            <Text color="link" numberOfLines={1} style={styles.placeholder}>
              {placeholder}
            </Text>
          )}
        </Touchable>
        {value && onClear ? (
          <IconButton
            icon="close-circle"
            color="textSecondary"
            label={t('common.clearField', { label })}
            onPress={onClear}
          />
        ) : null}
      </Row>
      <FieldError message={errorMessage} />
    </View>
  );
}

const styles = StyleSheet.create({
  field: { paddingVertical: 11 },
  target: { flex: 1, gap: 2 },
  placeholder: { fontSize: 16, lineHeight: 26 },
});
