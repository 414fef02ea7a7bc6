const ABBREVIATIONS = new Map(
  Object.entries({
    av: ['avenue'],
    ave: ['avenue'],
    cl: ['close'],
    cres: ['crescent'],
    ct: ['court'],
    ctr: ['centre'],
    center: ['centre'],
    dr: ['drive'],
    est: ['estate'],
    gdns: ['gardens'],
    gr: ['grove'],
    gt: ['great'],
    hosp: ['hospital'],
    ind: ['industrial'],
    ln: ['lane'],
    mt: ['mount'],
    pk: ['park'],
    pl: ['place'],
    rd: ['road'],
    sch: ['school'],
    sq: ['square'],
    st: ['street', 'saint'],
    stn: ['station'],
    terr: ['terrace'],
    uni: ['university'],
  }),
);

/** Lower case, without accents or apostrophes: "St. Mary’s, Tŷ-du" gives st, marys, ty, du. */
export function splitWords(text: string): string[] {
  const folded = text
    .replace(/['‘’ʼ`´]/g, '')
    .normalize('NFKD')
    .replace(/\p{Mark}/gu, '')
    .toLowerCase()
    .replaceAll('&', ' and ');
  return folded.match(/[\p{Letter}\p{Number}]+/gu) ?? [];
}

/** The words that `word` may be short for. */
export function expandAbbreviation(word: string): string[] {
  return ABBREVIATIONS.get(word) ?? [];
}

/** The words that an abbreviation in a name is short for. Only at the end of one is "St" a street. */
export function expandNameWord(words: string[], index: number): string[] {
  if (words[index] !== 'st') return expandAbbreviation(words[index]);
  if (index === 0) return ['saint'];
  return index === words.length - 1 ? ['street'] : expandAbbreviation('st');
}

export function hasDigit(word: string): boolean {
  return /\d/.test(word);
}
