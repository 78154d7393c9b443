import type { ReactNode } from 'react';
import { useFormContext } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { TextField, type TextFieldProps } from '../../../components/forms/TextField';
import type { AirfieldFormValues } from '../../../utils/airfieldEditing/airfieldForm';

type FieldOptions = Partial<TextFieldProps<AirfieldFormValues, AirfieldFormValues>>;

const UNCORRECTED: FieldOptions = { autoCapitalize: 'none', autoCorrect: false };
// Leaves room for the `https://` that is added to an address typed without it.
const WEB_URL: FieldOptions = { ...UNCORRECTED, inputMode: 'url', maxLength: 192 };

/** Each field's keypad, and the server's limit on its length. */
const FIELD_OPTIONS = {
  name: { maxLength: 100, autoCapitalize: 'words' },
  icao: { maxLength: 4, isFigure: true, autoCapitalize: 'characters', autoCorrect: false },
  town: { maxLength: 100, autoCapitalize: 'words' },
  // The number pad has no minus sign, and some fenland strips are below sea level.
  elevationFt: { maxLength: 5, isFigure: true, keyboardType: 'numbers-and-punctuation' },
  overheadHeightFt: { maxLength: 5, isFigure: true, inputMode: 'numeric' },
  circuitNotes: { maxLength: 500, multiline: true },
  briefing: { maxLength: 2000, multiline: true, numberOfLines: 7 },
  openingHours: { maxLength: 200, multiline: true },
  landingFeeGbp: { maxLength: 8, isFigure: true, inputMode: 'decimal', prefix: '£' },
  feeNotes: { maxLength: 300, multiline: true },
  pprNotes: { maxLength: 300, multiline: true },
  pprFormUrlTemplate: { ...WEB_URL, maxLength: 492, multiline: true },
  phone: { maxLength: 30, inputMode: 'tel' },
  email: { ...UNCORRECTED, maxLength: 254, inputMode: 'email' },
  websiteUrl: WEB_URL,
  webcamUrl: WEB_URL,
} satisfies Record<string, FieldOptions>;

interface DetailFieldProps extends Pick<FieldOptions, 'placeholder' | 'hint' | 'suffix'> {
  name: keyof typeof FIELD_OPTIONS;
}

/** A text field of the surrounding airfield form. */
export function DetailField({ name, ...props }: DetailFieldProps): ReactNode {
  const { t } = useTranslation();
  const { control } = useFormContext<AirfieldFormValues>();
  return (
    <TextField
      placeholder={t('common.optional')}
      {...FIELD_OPTIONS[name]}
      {...props}
      control={control}
      name={name}
      label={t(`airfieldEditing.fields.${name}`)}
    />
  );
}
