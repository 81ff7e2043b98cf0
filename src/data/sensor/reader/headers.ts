import {tidy, type Cells} from './csvRows';
import type {TemperatureUnit} from '../../../utils/units';

const KINDS = {
  time: {
    is: /time|date|datum|zeit|tijd|fecha|heure|\b(data|h?ora|temps|observed|recorded|created)\b/,
    isNot: /zone|elapsed|uptime|interval$/,
  },
  temperature: {
    is: /\btemp(?![so]\b)|temperatur|celsius|fahrenheit|^t?\W*°\s?[cf]\W*$|^t\W+[cf]\W*$/,
    isNot: /dew|\bdpt?\b|taupunkt|dauw|ros[eé]e|roc[ií]o|index|feel|apparent|wet|chill|humidex/,
  },
  humidity: {
    is: /umid|humed|feucht|vocht|hygrom[eé]trie|\b(rh|hum)\b/,
    isNot: /abs|g\/(m|kg)|specific|ratio\b|humidex|humidifier|index/,
  },
};

/** Columns about a measure that are not readings of it. */
const SETTING = /target|set ?point|alarm|alert|limit|offset|calibrat|\bunit$/;
const EXTREME = /\b(min|max)(imum)?\b|\b(low|high)(est)?\b/;

/** `Temperature_Celsius` and `tempC` as lower-case words. */
const wordsOf = (name: string): string =>
  tidy(name)
    .replace(/([a-z]{2})([A-Z])/g, '$1 $2')
    .replace(/_/g, ' ')
    .toLowerCase();

/** The columns whose header names that kind, the likeliest first. */
export function columnsNamed(header: Cells, kind: keyof typeof KINDS): number[] {
  const {is, isNot} = KINDS[kind];
  const names = header.map(wordsOf);
  const found = names.flatMap((name, index) =>
    is.test(name) && !isNot.test(name) && !SETTING.test(name) ? index : [],
  );
  const extremes = kind === 'time' ? [] : found.filter(index => EXTREME.test(names[index]!));
  return [...found.filter(index => !extremes.includes(index)), ...extremes];
}

/** The one unit that a header or a cell names. Whatever stands for the degree sign does not matter. */
export function unitIn(text: string): TemperatureUnit | null {
  const words = wordsOf(tidy(text).replace(/\bo(?=[CF]\b)/, '°')).split(/[^a-z]+/);
  const celsius = words.some(word => /^(celsius|centigrade|(temp|deg)?c)$/.test(word));
  const fahrenheit = words.some(word => /^(fahrenheit|(temp|deg)?f)$/.test(word));
  if (celsius === fahrenheit) return null;
  return celsius ? 'C' : 'F';
}
