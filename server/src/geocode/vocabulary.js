import { createWordSet, splitWords } from './searchKeys.js';

// leading: "Via Roma"; trailing: "London Road"; endings: "Hauptstraße". The language hints at the country.
const STREET_VOCABULARIES = [
  {
    countries: 'DE AT CH LU LI',
    trailing: 'allee ring damm ufer tor hof markt',
    endings: 'strasse str gasse weg platz allee chaussee',
  },
  {
    countries: 'FR BE CH LU MC',
    leading:
      'rue avenue boulevard bd bld quai chemin impasse route rte cours place allée chaussée passage faubourg porte zac zi za',
  },
  {
    countries: 'IT CH SM',
    leading: 'via viale piazza piazzale corso strada vicolo largo lungomare lungotevere contrada porta',
  },
  {
    countries: 'ES AD PT',
    leading:
      'calle carrer avenida avinguda avda paseo passeig plaza plaça carretera ctra camino ronda rambla puerta polígono pol rua praça travessa estrada',
  },
  {
    countries: 'NL BE',
    trailing: 'dijk markt',
    endings: 'straat laan weg plein gracht kade kaai singel dreef',
  },
  {
    countries: 'GB IE MT',
    trailing:
      'street road rd lane avenue ave way drive square close place crescent gardens terrace court house quay estate park',
  },
  { countries: 'PL', leading: 'ul ulica aleja aleje plac rondo osiedle' },
  {
    countries: 'CZ SK SI HR RS BA',
    leading: 'ulice ulica náměstí nám třída trg bulevar',
    trailing: 'cesta ulica náměstí třída trg',
  },
  { countries: 'RO MD', leading: 'strada str bulevardul calea șoseaua piața aleea splaiul' },
  { countries: 'HU', trailing: 'utca út útja tér körút krt' },
  {
    countries: 'SE DK NO FI',
    trailing: 'gate gata vei plads torg',
    endings: 'gatan vägen gade vej veien katu',
  },
  { countries: '', leading: 'av', trailing: 'boulevard' },
].map(({ countries, leading = '', trailing = '', endings = '' }) => ({
  countries: countries.split(' '),
  leading: createWordSet(leading),
  trailing: createWordSet(trailing),
  endings: splitWords(endings),
}));

/**
 * Whether a folded word marks a street name.
 * @returns {{ isLeading: boolean, isTrailing: boolean, isCompound: boolean, countries: string[] } | null}
 */
export function describeStreetWord(word) {
  const isLeadingIn = ({ leading }) => leading.has(word);
  const isTrailingIn = ({ trailing, endings }) =>
    trailing.has(word) || endings.some((ending) => word.endsWith(ending));
  const vocabularies = STREET_VOCABULARIES.filter(
    (vocabulary) => isLeadingIn(vocabulary) || isTrailingIn(vocabulary),
  );
  if (vocabularies.length === 0) return null;
  return {
    isLeading: vocabularies.some(isLeadingIn),
    isTrailing: vocabularies.some(isTrailingIn),
    // A whole street name in one word: "Königsallee".
    isCompound: vocabularies.every(
      ({ leading, trailing, endings }) =>
        !leading.has(word) && !trailing.has(word) && !endings.includes(word),
    ),
    countries: vocabularies.flatMap(({ countries }) => countries),
  };
}

/** German street names often have no street word: "Am Bahnhof 1", "Zum Hafen 3". */
export const GERMAN_STREET_OPENERS = createWordSet('am im zum zur auf an beim hinter');

/** Legal forms that end a company name. */
export const LEGAL_FORM_PATTERN =
  /\s(?:gmbh|mbh|ltd|limited|plc|llp|s\.?a\.?r\.?l|s\.?r\.?l|s\.p\.a|s\.a\.s|s\.a|s\.l|b\.v|n\.v|bvba|s\.r\.o|sp\. ?z ?o\.? ?o|kft|ohg|e\.k|a\/s|aps)\.?(?:\s*&\s*co\.?(?:\s*kg)?)?(?![\p{L}\d])/iu;

/** Words that may stand beside a town's name without being part of it. */
export const FILLER_WORDS = createWordSet('cedex cx ot ortsteil arrondissement arr co county bei near');

/** A town's name after one of these is the name of another place: "New York", "Bad Homburg". */
export const NAME_MODIFIERS = createWordSet(
  'new neu nieuw nova novo nowa nowy alt bad gross klein ober unter san santa santo st saint',
);

/** Before a country's name these make it a region or a town: "Zuid-Holland", "Hoek van Holland". */
export const REGION_PREFIXES = createWordSet('van noord zuid north south west east');
