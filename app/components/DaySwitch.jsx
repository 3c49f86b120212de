import { useTranslation } from 'react-i18next';
import { useDays } from '../hooks/useDays.js';
import { useFormat } from '../hooks/useFormat.js';
import SegmentedControl from './SegmentedControl.jsx';

/** Today or tomorrow, with their dates. `value` is a `YYYY-MM-DD` date. */
const DaySwitch = (controlProps) => {
  const { t } = useTranslation();
  const { today, tomorrow } = useDays();
  const { formatShortDay } = useFormat();
  const options = [
    { value: today, title: t('common.today'), detail: formatShortDay(today) },
    { value: tomorrow, title: t('common.tomorrow'), detail: formatShortDay(tomorrow) },
  ];
  return <SegmentedControl label={t('common.day')} options={options} {...controlProps} />;
};

export default DaySwitch;
