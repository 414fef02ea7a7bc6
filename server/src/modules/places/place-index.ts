import KDBush from 'kdbush';

import { getOrInsert } from '../../collections/maps.js';
import type { Coordinate } from '../../geo/index.js';
import type { PlaceResult } from './schemas.js';
import { listWordForms, splitWords } from './search-words.js';

export interface IndexedPlace {
  result: PlaceResult;
  /** The main name, then others such as the Welsh name. */
  names: string[];
  /** Identifiers, which match only in full. */
  codes?: string[];
  /** Text that may accompany a name in a query, such as the locality or "station". */
  keywords: string[];
  /** From 0 to 1. */
  importance: number;
  /** Points along a street or round a building, for finding the place nearest to a point. */
  outline?: Coordinate[];
}

/** What a term is to a place. A term with several roles takes the highest. */
export const TERM_ROLES = {
  keyword: 0,
  /** Cannot start a query, so that a street's name finds the street and not each house on it. */
  addressDetail: 1,
  nameWord: 2,
  firstNameWord: 3,
  wholeName: 4,
  code: 5,
} as const;

/** An inverted index as plain data, so that a server loads it without indexing anything. */
export interface PlaceIndex {
  places: { result: PlaceResult; name: string; wordCount: number; importance: number }[];
  /** Sorted, so that the terms with one prefix are adjacent. */
  terms: string[];
  /** The postings of `terms[index]` are `firstPostings[index]` up to `firstPostings[index + 1]`. */
  firstPostings: Uint32Array;
  postingPlaces: Uint32Array;
  postingRoles: Uint8Array;
  points: { treeData: ArrayBufferLike; places: Uint32Array; lats: Float64Array; lons: Float64Array };
}

export function buildPlaceIndex(places: IndexedPlace[]): PlaceIndex {
  const postingsByTerm = new Map<string, { placeIndex: number; role: number }[]>();
  places.forEach((place, placeIndex) => {
    for (const [term, role] of listTermRoles(place)) {
      getOrInsert(postingsByTerm, term, () => []).push({ placeIndex, role });
    }
  });

  const terms = [...postingsByTerm.keys()].sort();
  const postingLists = terms.map((term) => postingsByTerm.get(term) ?? []);
  const firstPostings = new Uint32Array(terms.length + 1);
  postingLists.forEach(({ length }, termIndex) => (firstPostings[termIndex + 1] = firstPostings[termIndex] + length));
  const postings = postingLists.flat();

  return {
    places: places.map(({ result, names: [name], importance }) => ({
      result,
      name,
      wordCount: Math.max(1, splitWords(name).length),
      importance,
    })),
    terms,
    firstPostings,
    postingPlaces: Uint32Array.from(postings, ({ placeIndex }) => placeIndex),
    postingRoles: Uint8Array.from(postings, ({ role }) => role),
    points: buildPointIndex(places),
  };
}

function listTermRoles({ result, names, keywords, codes = [] }: IndexedPlace): Map<string, number> {
  const roles = new Map<string, number>();
  const addTerm = (term: string, role: number) => roles.set(term, Math.max(role, roles.get(term) ?? 0));
  const addWords = (words: string[], getRole: (wordIndex: number) => number) =>
    words.forEach((_, index) => listWordForms(words, index).forEach((term) => addTerm(term, getRole(index))));

  const isAddress = result.kind === 'address';
  const keywordRole = isAddress ? TERM_ROLES.addressDetail : TERM_ROLES.keyword;
  const laterWordRole = isAddress ? TERM_ROLES.addressDetail : TERM_ROLES.nameWord;
  for (const words of keywords.map(splitWords)) addWords(words, () => keywordRole);
  for (const words of names.map(splitWords)) {
    addWords(words, (index) => (index === 0 ? TERM_ROLES.firstNameWord : laterWordRole));
    // Without its spaces, so that "Penybont" finds "Pen-y-bont" and "np201aa" finds "NP20 1AA".
    if (words.length > 0 && !isAddress) addTerm(words.join(''), TERM_ROLES.wholeName);
  }
  for (const words of codes.map(splitWords)) {
    if (words.length > 0 && !roles.has(words.join(''))) addTerm(words.join(''), TERM_ROLES.code);
  }
  return roles;
}

function buildPointIndex(places: IndexedPlace[]): PlaceIndex['points'] {
  const points = places.flatMap(({ result, outline = [] }, placeIndex) =>
    [result, ...outline].map(({ lat, lon }) => ({ lat, lon, placeIndex })),
  );
  const tree = new KDBush(points.length);
  for (const { lat, lon } of points) tree.add(lon, lat);
  tree.finish();
  return {
    treeData: tree.data,
    places: Uint32Array.from(points, ({ placeIndex }) => placeIndex),
    lats: Float64Array.from(points, ({ lat }) => lat),
    lons: Float64Array.from(points, ({ lon }) => lon),
  };
}
