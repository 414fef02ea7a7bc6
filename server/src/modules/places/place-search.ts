import FlatQueue from 'flatqueue';

import { computeDistanceM, type Coordinate } from '../../geo/index.js';
import { type PlaceIndex, TERM_ROLES } from './place-index.js';
import type { PlaceResult } from './schemas.js';
import { hasDigit, splitWords } from './search-words.js';
import { matchMistypedTerms, matchTerms, type TermMatch } from './term-matching.js';

export interface PlaceQuery {
  text: string;
  near: Coordinate;
  limit: number;
}

/** How well one word of the query matches each place: a quality of 0 means not at all. */
interface WordMatches {
  placeIndexes: number[];
  qualities: Float32Array;
  roles: Uint8Array;
}

const SCORE_WEIGHTS = { quality: 10, nameCoverage: 3, firstWord: 1, importance: 3.5, proximity: 1.5 };
/** The distance at which a place earns half of the proximity score. */
const PROXIMITY_HALF_DISTANCE_M = 2000;
const KEYWORD_QUALITY = 0.65;
const MAX_WORD_COUNT = 10;
/** So that the stands of a bus station do not fill the list. */
const MAX_STOPS_PER_NAME = 4;

/** Every word must match. Typing errors are considered only if nothing matches as typed. */
export function searchPlaces(index: PlaceIndex, query: PlaceQuery): PlaceResult[] {
  const words = splitWords(query.text).slice(0, MAX_WORD_COUNT);
  if (words.length === 0) return [];

  const { terms } = index;
  const findPlaces = (...readings: TermMatch[][][]) => {
    const scores = new Map<number, number>();
    for (const reading of readings) addScores(scores, index, reading, query.near);
    return scores.size > 0 ? selectResults(index, scores, query.limit) : undefined;
  };

  const asTyped = words.map((_, wordIndex) => matchTerms(terms, words, wordIndex));
  const withoutSpaces = words.length > 1 ? [[matchTerms(terms, [words.join('')], 0)]] : [];
  // Many house numbers are not mapped, and the street is better than nothing.
  const hasHouseNumber = words.length > 1 && /^\d/.test(words[0]);
  const findStreet = (reading: TermMatch[][]) => (hasHouseNumber ? findPlaces(reading.slice(1)) : undefined);
  const results = findPlaces(asTyped, ...withoutSpaces) ?? findStreet(asTyped);
  if (results) return results;

  const corrected = addCorrections(terms, words, asTyped);
  return findPlaces(corrected) ?? findStreet(corrected) ?? [];
}

/** Corrects the words that match nothing, or every word if each matches something on its own. */
function addCorrections(terms: string[], words: string[], reading: TermMatch[][]): TermMatch[][] {
  const hasUnknownWord = reading.some((matches, wordIndex) => matches.length === 0 && !hasDigit(words[wordIndex]));
  return reading.map((matches, wordIndex) =>
    hasUnknownWord && matches.length > 0 ? matches : matches.concat(matchMistypedTerms(terms, words[wordIndex])),
  );
}

function matchPlaces(
  { places, firstPostings, postingPlaces, postingRoles }: PlaceIndex,
  matches: TermMatch[],
  isFirstWord: boolean,
): WordMatches {
  const placeIndexes = [];
  const qualities = new Float32Array(places.length);
  const roles = new Uint8Array(places.length);
  for (const { termIndex, quality: termQuality, isCompletion } of matches) {
    for (let posting = firstPostings[termIndex]; posting < firstPostings[termIndex + 1]; posting++) {
      const placeIndex = postingPlaces[posting];
      const role = postingRoles[posting];
      if (role === TERM_ROLES.addressDetail && isFirstWord) continue;
      if (role === TERM_ROLES.code && termQuality < 1) continue;
      // "St" begins "stmaryscourt", but not as the last word of "St Mary's St".
      if (role === TERM_ROLES.wholeName && !isFirstWord && places[placeIndex].wordCount > 1 && isCompletion) continue;
      const quality = role === TERM_ROLES.keyword ? termQuality * KEYWORD_QUALITY : termQuality;
      if (quality <= qualities[placeIndex]) continue;
      if (qualities[placeIndex] === 0) placeIndexes.push(placeIndex);
      qualities[placeIndex] = quality;
      roles[placeIndex] = role === TERM_ROLES.wholeName && isCompletion ? TERM_ROLES.firstNameWord : role;
    }
  }
  return { placeIndexes, qualities, roles };
}

function addScores(scores: Map<number, number>, index: PlaceIndex, reading: TermMatch[][], near: Coordinate): void {
  const words = reading.map((matches, wordIndex) => matchPlaces(index, matches, wordIndex === 0));
  for (const placeIndex of words[0].placeIndexes) {
    if (words.some(({ qualities }) => qualities[placeIndex] === 0)) continue;
    const { result, wordCount, importance } = index.places[placeIndex];
    const startsName = words[0].roles[placeIndex] >= TERM_ROLES.firstNameWord;

    let totalQuality = 0;
    let matchedWordCount = 0;
    for (const { qualities, roles } of words) {
      totalQuality += qualities[placeIndex];
      if (roles[placeIndex] >= TERM_ROLES.wholeName) matchedWordCount = wordCount;
      else if (roles[placeIndex] !== TERM_ROLES.keyword) matchedWordCount++;
    }
    const score =
      (SCORE_WEIGHTS.quality * totalQuality) / words.length +
      SCORE_WEIGHTS.nameCoverage * Math.min(1, matchedWordCount / wordCount) +
      (startsName ? SCORE_WEIGHTS.firstWord : 0) +
      SCORE_WEIGHTS.importance * importance +
      SCORE_WEIGHTS.proximity / (1 + computeDistanceM(near, result) / PROXIMITY_HALF_DISTANCE_M);
    scores.set(placeIndex, Math.max(score, scores.get(placeIndex) ?? 0));
  }
}

function selectResults({ places }: PlaceIndex, scores: Map<number, number>, limit: number): PlaceResult[] {
  const queue = new FlatQueue();
  scores.forEach((score, placeIndex) => queue.push(placeIndex, -score));

  const results: PlaceResult[] = [];
  const stopCountsByName = new Map<string, number>();
  while (queue.length > 0 && results.length < limit) {
    const { result, name } = places[queue.pop() as number];
    if (result.kind === 'stop') {
      const stopCount = (stopCountsByName.get(name) ?? 0) + 1;
      stopCountsByName.set(name, stopCount);
      if (stopCount > MAX_STOPS_PER_NAME) continue;
    }
    results.push(result);
  }
  return results;
}
