import { CONNECTORS, createWordSet, splitWords } from './searchKeys.js';

/** Ports, airports, fairs, markets and industrial estates, which are named after their town. */
const SITE_WORDS = createWordSet(`
  port harbour dock docks hafen haven porto puerto portul portuaire přístav hamn havn
  airport flughafen luchthaven aéroport aeropuerto aeroporto aeroportul lotnisko letiště
  expo fair exhibition messe foire expositions feria fira fiera beurs targi výstaviště
  terminal cargo freight fracht fret carga interporto gvz depot hub warehouse lager entrepôt magazzino magazyn
  market großmarkt marché mercado mercato werk werke plant usine stabilimento fábrica
  zone zona zóna strefa parc parque parco parcul business trading retail logistics logistique logistický
  industrial industriale industrielle industrială przemysłowa průmyslová activités
  industriegebiet gewerbegebiet industriepark gewerbepark industrieterrein bedrijventerrein`);

/** Endings of one-word site names: "Messegelände", "Koelnmesse", "Romexpo". */
const SITE_ENDINGS = splitWords('gelände zentrum messe expo park terminal hafen fiere');

/** Words that say which kind or which part of a site is meant. */
const QUALIFIERS = createWordSet(`
  north south east west nord süd ost est ouest norte sur oeste ovest noord zuid oost
  central centrale centre center centro centrum city international internacional internazionale
  grand autonome maritime container air park estate porta van`);

/** Followed by a number or a letter, these name a building or an entrance. Halle and Porta are also towns. */
const UNIT_WORDS = createWordSet(`
  hall halle hal hala pavillon pavilion pabellón padiglione paleis nave capannone lager rampe terminal
  building gebäude gebouw bâtiment edificio blocco unit gate tor porte porta puerta poarta brama brána
  dock dok quay kaai molo muelle havennummer`);
const UNIT_LABEL_PATTERN = /^(\d{1,3}\p{L}?|\p{Lu}\d{0,2}|[IVX]{2,5})$/u;
// Quays are numbered into the thousands, whereas "Halle 1500" is a town and its postcode.
const QUAY_WORDS = createWordSet('quay kaai havennummer');

/** Whether a folded word marks the name of a site. */
export const isSiteWord = (word) =>
  SITE_WORDS.has(word) || SITE_ENDINGS.some((ending) => word.endsWith(ending));

const isGenericWord = (word) => SITE_WORDS.has(word) || QUALIFIERS.has(word);

/** Whether folded words could name a site in any town. A connector alone can be a town's name: Aue, Delle. */
export const areGenericWords = (words) =>
  words.some(isGenericWord) && words.every((word) => isGenericWord(word) || CONNECTORS.has(word));

/** Whether two consecutive tokens name a part of a site: "Halle 9", "Bâtiment D4", "Kaai 1700". */
export function isUnitName({ words: [word] }, labelToken) {
  const label = labelToken?.text ?? '';
  return (
    UNIT_WORDS.has(word) && (UNIT_LABEL_PATTERN.test(label) || (QUAY_WORDS.has(word) && /^\d+$/.test(label)))
  );
}
