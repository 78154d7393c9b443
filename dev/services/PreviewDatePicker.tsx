import { type ReactNode, useState } from 'react';

import { Button } from '../../src/components/Button';
import type { DatePickerProps } from '../../src/components/deviceViews';
import { Row } from '../../src/components/layout';
import { MonthCalendar } from '../../src/components/MonthCalendar';
import { Sheet } from '../../src/components/Sheet';
import { useToday } from '../../src/state/clock';
import { addMonths, getMonthKey } from '../../src/utils/time/plainDates';

export function PreviewDatePicker({
  title,
  value,
  onSelect,
  onClose,
  ...limits
}: DatePickerProps): ReactNode {
  const today = useToday();
  const [monthKey, setMonthKey] = useState(getMonthKey(value ?? today));
  const moveYear = (yearCount: number): void =>
    setMonthKey(getMonthKey(addMonths(monthKey, yearCount * 12)));
  return (
    <Sheet title={title} onClose={onClose}>
      <MonthCalendar
        {...limits}
        monthKey={monthKey}
        onMonthChange={setMonthKey}
        selectedDate={value}
        onSelect={(date) => {
          onClose();
          onSelect(date);
        }}
      />
      <Row>
        <Button flex={1} variant="surface" label="Previous year" onPress={() => moveYear(-1)} />
        <Button flex={1} variant="surface" label="Next year" onPress={() => moveYear(1)} />
      </Row>
    </Sheet>
  );
}
