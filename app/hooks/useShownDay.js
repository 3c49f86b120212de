import { useState } from 'react';
import { useDays } from './useDays.js';

/**
 * State for a `DaySwitch`: `[date, setDate]`, starting at `initialDate` or tomorrow.
 * A chosen date that has passed while the app stayed open gives way to today.
 */
export const useShownDay = (initialDate) => {
  const { today, tomorrow } = useDays();
  const [chosenDate, setChosenDate] = useState(initialDate);
  const date = chosenDate ?? tomorrow;
  return [date < today ? today : date, setChosenDate];
};
