import type { ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Chip } from '../../../components/Chip';
import { ChipGrid } from '../../../components/ChipGrid';
import type { Option } from '../../../components/OptionSheet';
import { Section } from '../../../components/Section';
import { FACILITIES, FUELS } from '../../../utils/airfieldEditing/details';

type ListName = 'fuels' | 'facilities';

function ChipsField({ name, options }: { name: ListName; options: Option<string>[] }): ReactNode {
  const { t } = useTranslation();
  const { field } = useController<Record<ListName, string[]>, ListName>({ name });
  return (
    <Section title={t(`airfieldEditing.fields.${name}`)}>
      <ChipGrid>
        {options.map(({ value, label }) => {
          const isSelected = field.value.includes(value);
          const others = field.value.filter((other) => other !== value);
          return (
            <Chip
              key={value}
              label={label}
              icon={isSelected ? 'check' : 'plus'}
              isSelected={isSelected}
              onPress={() => field.onChange(isSelected ? others : [...others, value])}
            />
          );
        })}
      </ChipGrid>
    </Section>
  );
}

export function FacilityFields(): ReactNode {
  const { t } = useTranslation();
  return (
    <>
      <ChipsField
        name="fuels"
        options={FUELS.map((value) => ({ value, label: t(`airfields.fuels.${value}`) }))}
      />
      <ChipsField
        name="facilities"
        options={FACILITIES.map((value) => ({ value, label: t(`airfields.facilities.${value}`) }))}
      />
    </>
  );
}
