import { useState } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import FieldFrame from '../../components/FieldFrame.jsx';
import SegmentedControl from '../../components/SegmentedControl.jsx';
import { useServices } from '../../context/ServicesContext.jsx';
import { addDays } from '../../domain/dates.js';
import { useDays } from '../../hooks/useDays.js';
import { useFormat } from '../../hooks/useFormat.js';

const OTHER_DATE = 'other';

/** Today, tomorrow or a date from the picker. The label spells out the chosen day. */
const DayField = ({ control }) => {
  const { t } = useTranslation();
  const { DatePicker } = useServices();
  const { today, tomorrow } = useDays();
  const { formatDay } = useFormat();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const {
    field: { value: date, onChange },
    fieldState: { error },
  } = useController({
    control,
    name: 'date',
    rules: { validate: (value) => value >= today || t('check.form.datePassed') },
  });

  const options = [
    { value: today, title: t('common.today') },
    { value: tomorrow, title: t('common.tomorrow') },
    { value: OTHER_DATE, title: t('check.form.otherDate') },
  ];
  const selectOption = (value) => (value === OTHER_DATE ? setIsPickerOpen(true) : onChange(value));

  return (
    <FieldFrame
      label={`${t('common.day')} · ${formatDay(date)}`}
      error={error?.message}
      hint={date > tomorrow && t('check.noticesNotKnown')}
    >
      <SegmentedControl
        label={t('common.day')}
        options={options}
        value={date === today || date === tomorrow ? date : OTHER_DATE}
        onChange={selectOption}
      />
      {isPickerOpen && (
        <DatePicker
          mode="date"
          title={t('check.form.date')}
          value={date > tomorrow ? date : addDays(tomorrow, 1)}
          minDate={today}
          onChange={onChange}
          onClose={() => setIsPickerOpen(false)}
        />
      )}
    </FieldFrame>
  );
};

export default DayField;
