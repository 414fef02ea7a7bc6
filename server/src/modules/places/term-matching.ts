import { hasDigit, listWordForms } from './search-words.js';

export interface TermMatch {
  termIndex: number;
  /** 1 for the word itself; less for a completion or a correction. */
  quality: number;
  isCompletion: boolean;
}

const MIN_CORRECTED_LENGTH = 4;
const MIN_TWICE_CORRECTED_LENGTH = 8;
const MAX_CORRECTED_LENGTH = 30;

/** The terms that a word of the query equals, abbreviates or begins. */
export function matchTerms(terms: string[], words: string[], wordIndex: number): TermMatch[] {
  const word = words[wordIndex];
  const matchExactly = (term: string, quality: number): TermMatch[] => {
    const termIndex = findLowerBound(terms, term);
    return terms[termIndex] === term ? [{ termIndex, quality, isCompletion: false }] : [];
  };
  const matches = listWordForms(words, wordIndex).flatMap((form) => matchExactly(form, 1));
  // People say "St Mary's Street" for "St Mary Street".
  if (word.length >= MIN_CORRECTED_LENGTH && word.endsWith('s')) matches.push(...matchExactly(word.slice(0, -1), 0.85));
  // A number is complete once another word follows it: "12 High Street" is not number 120.
  if (hasDigit(word) && wordIndex < words.length - 1) return matches;

  for (let termIndex = findLowerBound(terms, word); terms.at(termIndex)?.startsWith(word); termIndex++) {
    const typedShare = word.length / terms[termIndex].length;
    if (typedShare < 1) matches.push({ termIndex, quality: 0.75 + 0.15 * typedShare, isCompletion: true });
  }
  return matches;
}

/** The terms that `word` would equal or begin but for a typing error, or two in a long word. */
export function matchMistypedTerms(terms: string[], word: string): TermMatch[] {
  if (word.length < MIN_CORRECTED_LENGTH || word.length > MAX_CORRECTED_LENGTH || hasDigit(word)) return [];
  const maxEditCount = word.length < MIN_TWICE_CORRECTED_LENGTH ? 1 : 2;

  const matches: TermMatch[] = [];
  terms.forEach((term, termIndex) => {
    // One error at the start of a word leaves one of its first two letters in the first two places.
    const hasSimilarStart = term[0] === word[0] || term[1] === word[1] || term[0] === word[1] || term[1] === word[0];
    if (!hasSimilarStart || term.length < word.length - maxEditCount) return;
    const editCount = countPrefixEdits(word, term, maxEditCount);
    if (editCount > maxEditCount) return;
    const isCompletion = term.length > word.length + editCount;
    matches.push({ termIndex, quality: (isCompletion ? 0.65 : 0.85) - 0.15 * editCount, isCompletion });
  });
  return matches;
}

function findLowerBound(terms: string[], word: string): number {
  let low = 0;
  let high = terms.length;
  while (low < high) {
    const middle = (low + high) >> 1;
    if (terms[middle] < word) low = middle + 1;
    else high = middle;
  }
  return low;
}

/** Reused by every comparison: `EDIT_ROWS[i][j]` compares i letters of a term with j of a word. */
const EDIT_ROWS = Array.from({ length: MAX_CORRECTED_LENGTH + 3 }, (_, row) =>
  Uint8Array.from({ length: MAX_CORRECTED_LENGTH + 1 }, (__, column) => row + column),
);

/**
 * The fewest insertions, deletions, substitutions and transpositions that turn `word` into a prefix
 * of `term`. A result above `maxEditCount` is only a lower bound.
 */
function countPrefixEdits(word: string, term: string, maxEditCount: number): number {
  let fewestEdits = Infinity;
  for (let row = 1; row <= Math.min(term.length, word.length + maxEditCount); row++) {
    const edits = EDIT_ROWS[row];
    const previousEdits = EDIT_ROWS[row - 1];
    let rowMinimum = row;
    for (let column = 1; column <= word.length; column++) {
      const substitution = previousEdits[column - 1] + (term[row - 1] === word[column - 1] ? 0 : 1);
      const isSwap = row > 1 && column > 1 && term[row - 1] === word[column - 2] && term[row - 2] === word[column - 1];
      const transposition = isSwap ? EDIT_ROWS[row - 2][column - 2] + 1 : substitution;
      edits[column] = Math.min(substitution, transposition, previousEdits[column] + 1, edits[column - 1] + 1);
      rowMinimum = Math.min(rowMinimum, edits[column]);
    }
    fewestEdits = Math.min(fewestEdits, edits[word.length]);
    if (rowMinimum > maxEditCount) break;
  }
  return fewestEdits;
}
