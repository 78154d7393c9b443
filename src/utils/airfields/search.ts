import { getShortName, sortByName } from './names';
import type { Airfield } from './types';

/** The cost of a match by where it was found. Results are ordered by their total cost. */
const COSTS = { exactCode: 0, shortName: 1, code: 2, name: 3, keyword: 4, town: 5 };
const TYPO_COST = 1000;
const MIN_LENGTH_FOR_TYPO = 4;
// A query with more exact matches than this is taken to be spelt correctly.
const MAX_EXACT_MATCHES_FOR_TYPO = 2;

/** A field's text from the start of one of its words, without spaces. */
interface Term {
  text: string;
  cost: number;
}

interface IndexEntry {
  airfield: Airfield;
  code: string | undefined;
  /** Cheapest first. */
  terms: Term[];
}

function splitIntoWords(text: string): string[] {
  const plainText = text
    .normalize('NFD')
    .toLowerCase()
    .replace(/[\u0300-\u036f'‘’`]/g, '');
  return plainText.match(/[a-z0-9]+/g) ?? [];
}

function listTerms(text: string | null, cost: number): Term[] {
  const words = splitIntoWords(text ?? '');
  return words.map((_, index) => ({ text: words.slice(index).join(''), cost }));
}

function createIndexEntry(airfield: Airfield): IndexEntry {
  return {
    airfield,
    code: airfield.icao?.toLowerCase(),
    terms: [
      ...listTerms(getShortName(airfield), COSTS.shortName).slice(0, 1),
      ...listTerms(airfield.icao, COSTS.code),
      ...listTerms(airfield.name, COSTS.name),
      ...airfield.searchKeywords.flatMap((keyword) => listTerms(keyword, COSTS.keyword)),
      ...listTerms(airfield.town, COSTS.town),
    ],
  };
}

const indexes = new WeakMap<Airfield[], IndexEntry[]>();

/** The index order breaks ties: airfields with a code first, then by name. */
function getIndex(airfields: Airfield[]): IndexEntry[] {
  const index =
    indexes.get(airfields) ??
    sortByName(airfields)
      .map(createIndexEntry)
      .sort((first, second) => Number(!first.code) - Number(!second.code));
  indexes.set(airfields, index);
  return index;
}

/** Whether `text` starts with `word` after one substitution, deletion, insertion or swap. */
function startsWithTypo(text: string, word: string): boolean {
  if (word[0] !== text[0] && word[1] !== text[1] && word[1] !== text[0] && word[0] !== text[1])
    return false;
  let index = 0;
  while (index < word.length && word[index] === text[index]) index += 1;
  const remainder = word.slice(index + 1);
  const isSwapped = word[index] === text[index + 1] && word[index + 1] === text[index];
  return (
    text.startsWith(remainder, index + 1) ||
    text.startsWith(remainder, index) ||
    text.startsWith(word.slice(index), index + 1) ||
    (isSwapped && text.startsWith(word.slice(index + 2), index + 2))
  );
}

function computeWordCost({ code, terms }: IndexEntry, word: string): number {
  if (word === code) return COSTS.exactCode;
  const match = terms.find(({ text }) => text[0] === word[0] && text.startsWith(word));
  if (match) return match.cost;
  if (word.length < MIN_LENGTH_FOR_TYPO) return Infinity;
  return TYPO_COST + (terms.find(({ text }) => startsWithTypo(text, word))?.cost ?? Infinity);
}

function sumWordCosts(entry: IndexEntry, words: string[]): number {
  let cost = 0;
  for (const word of words) {
    cost += computeWordCost(entry, word);
    if (cost === Infinity) break;
  }
  return cost;
}

/**
 * Finds airfields by the start of any word of their code, name or town, best match first. One typo
 * is tolerated. The index is built once for each `airfields`.
 */
export function searchAirfields(airfields: Airfield[], query: string): Airfield[] {
  const words = splitIntoWords(query);
  if (words.length === 0) return [];
  const phrase = words.join('');
  const matches: { airfield: Airfield; cost: number }[] = [];
  for (const entry of getIndex(airfields)) {
    const phraseCost = computeWordCost(entry, phrase);
    const cost = words.length > 1 ? Math.min(phraseCost, sumWordCosts(entry, words)) : phraseCost;
    if (cost < 2 * TYPO_COST) matches.push({ airfield: entry.airfield, cost });
  }
  const exactMatches = matches.filter(({ cost }) => cost < TYPO_COST);
  const isSpeltCorrectly =
    exactMatches.length > MAX_EXACT_MATCHES_FOR_TYPO ||
    exactMatches.some(({ cost }) => cost === COSTS.exactCode);
  return (isSpeltCorrectly ? exactMatches : matches)
    .sort((first, second) => first.cost - second.cost)
    .map(({ airfield }) => airfield);
}
