// The words of fleet spreadsheets and registration papers. Each language file has comma-separated terms:
// - headers: column titles by vehicle field. The export writes the first term of each list.
// - fallbackHeaders: vague titles, used only when no column has a specific one.
// - classes, fuels: cell values. A term that one language lists under two values is ambiguous in that
//   language and is reported, like the French "Car" (a coach, or English for a car).
// - hybrids: fuel codes that name a hybrid, by the fuel of its engine.
// - totals: labels of a totals row. months: names in the form that a date uses.
import cs from './cs.js';
import de from './de.js';
import en from './en.js';
import es from './es.js';
import fr from './fr.js';
import it from './it.js';
import nl from './nl.js';
import pl from './pl.js';
import ro from './ro.js';

export const VOCABULARIES = { en, de, fr, es, it, nl, pl, ro, cs };
