import { type ReactNode, useState } from 'react';
import {
  type Control,
  type FieldPathByValue,
  type FieldValues,
  useController,
} from 'react-hook-form';
import { StyleSheet, View } from 'react-native';

import { Row } from '../layout';
import { Text } from '../Text';
import { FieldError } from './FieldError';
import { Input, type InputProps } from './Input';

export interface TextFieldProps<Values extends FieldValues, Output> extends InputProps {
  control: Control<Values, unknown, Output>;
  name: FieldPathByValue<Values, string>;
  label: string;
  hint?: string;
  prefix?: string;
  suffix?: string;
  /** Rewrites the text as it is typed. */
  maskText?(text: string): string;
}

/** A labelled input bound to react-hook-form, drawn as a row of a ListCard. */
export function TextField<Values extends FieldValues, Output>({
  control,
  name,
  label,
  hint,
  prefix,
  suffix,
  maskText,
  onChangeText,
  ...inputProps
}: TextFieldProps<Values, Output>): ReactNode {
  const {
    field: { ref, value, onChange, onBlur },
    fieldState: { error },
  } = useController({ control, name });
  const [isFocused, setIsFocused] = useState(false);
  const labelColor = isFocused ? 'link' : 'textSecondary';

  function changeText(typedText: string): void {
    const text = maskText ? maskText(typedText) : typedText;
    onChange(text);
    onChangeText?.(text);
  }

  return (
    <View style={styles.field}>
      <Text aria-hidden variant="caption" color={error ? 'danger' : labelColor}>
        {label}
      </Text>
      <Row gap={3} style={styles.inputRow}>
        {prefix ? (
          <Text variant="numericValue" color={value ? 'text' : 'textSecondary'}>
            {prefix}
          </Text>
        ) : null}
        <Input
          ref={ref}
          aria-label={label}
          value={value}
          onChangeText={changeText}
          onFocus={() => setIsFocused(true)}
          onBlur={() => {
            setIsFocused(false);
            onBlur();
          }}
          style={[styles.input, inputProps.multiline && styles.multiline]}
          {...inputProps}
        />
        {suffix ? <Text variant="caption">{suffix}</Text> : null}
      </Row>
      <FieldError message={error?.message} />
      {hint && !error ? <Text variant="caption">{hint}</Text> : null}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { paddingVertical: 11 },
  // The input keeps a full touch height while overlapping its label.
  inputRow: { marginVertical: -8 },
  input: { flex: 1 },
  multiline: { minHeight: 88, paddingVertical: 12, textAlignVertical: 'top' },
});
