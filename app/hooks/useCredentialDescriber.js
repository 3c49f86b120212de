import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { describeLeadTime } from '../locales/verdictText.js';
import { useRecords } from './useRecords.js';

/**
 * Returns a function from a credential (or just its `kind`, `scheme_id` and `zone_id`) to
 * `{ name, country, purchaseUrl, leadTimeText }`.
 */
export const useCredentialDescriber = () => {
  const { t } = useTranslation();
  const schemes = useRecords('credential_schemes');
  const zones = useRecords('zones');

  return useCallback(
    ({ kind, scheme_id, zone_id, label }) => {
      const scheme = schemes.find(({ id }) => id === scheme_id);
      if (scheme) {
        const { name, country, purchase_url: purchaseUrl, lead_time_days: leadTimeDays } = scheme;
        return { name, country, purchaseUrl, leadTimeText: describeLeadTime(leadTimeDays, t) };
      }
      const zone = zone_id ? zones.find(({ id }) => id === zone_id) : undefined;
      if (!zone) return { name: label || t(`common.credentialKind.${kind}`) };
      return {
        name: t(`credentials.forZone.${kind}`, { zone: zone.name }),
        country: zone.country,
        purchaseUrl: zone.source_url,
      };
    },
    [t, schemes, zones],
  );
};
