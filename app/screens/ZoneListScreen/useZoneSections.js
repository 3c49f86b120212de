import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { getZoneSearchText } from '../../components/map/bundledLabels.js';
import { getZoneItems, groupByCountry } from '../../domain/map/zoneLists.js';
import { createTextSearch } from '../../domain/textSearch.js';
import { useFormat } from '../../hooks/useFormat.js';
import { useRecords } from '../../hooks/useRecords.js';

/** The zones that match `query`, by country, with their status on `date`. */
export const useZoneSections = ({ query, date }) => {
  const { i18n } = useTranslation();
  const { formatCountry } = useFormat();
  const zones = useRecords('zones');
  const notices = useRecords('notices');
  const searchZones = useMemo(
    () => createTextSearch(zones, (zone) => `${getZoneSearchText(zone)} ${formatCountry(zone.country)}`),
    [zones, formatCountry],
  );
  const collator = useMemo(() => new Intl.Collator(i18n.language), [i18n.language]);
  return useMemo(
    () =>
      groupByCountry(
        getZoneItems({ zones: searchZones(query), notices, date }),
        formatCountry,
        collator.compare,
      ),
    [searchZones, query, notices, date, formatCountry, collator],
  );
};
