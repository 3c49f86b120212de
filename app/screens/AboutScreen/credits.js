/** The data in the app and its server. `attribution` is the wording that the licence asks for, untranslated. */
export const credits = [
  {
    id: 'naturalEarth',
    attribution: 'Natural Earth',
    licence: 'Public domain',
    url: 'https://www.naturalearthdata.com',
  },
  {
    id: 'openStreetMap',
    attribution: '© OpenStreetMap contributors',
    licence: 'ODbL',
    url: 'https://www.openstreetmap.org/copyright',
  },
  { id: 'geoNames', attribution: 'GeoNames', licence: 'CC BY 4.0', url: 'https://www.geonames.org' },
  {
    id: 'maxMind',
    attribution:
      'This product includes GeoLite2 data created by MaxMind, available from https://www.maxmind.com',
    licence: 'CC BY-SA 4.0',
    url: 'https://www.maxmind.com',
  },
  {
    id: 'etalab',
    attribution: 'Etalab, INSEE, La Poste',
    licence: 'Licence Ouverte',
    url: 'https://www.data.gouv.fr',
  },
  { id: 'bkg', attribution: '© GeoBasis-DE / BKG', licence: 'GeoNutzV', url: 'https://www.bkg.bund.de' },
  {
    id: 'ign',
    attribution: 'Instituto Geográfico Nacional',
    licence: 'CC BY 4.0',
    url: 'https://www.ign.es',
  },
  {
    id: 'london',
    attribution: 'Contains National Statistics and Ordnance Survey data © Crown copyright and database right',
    licence: 'OGL v3.0',
    url: 'https://data.london.gov.uk',
  },
];
