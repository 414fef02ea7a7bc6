const ABBREVIATIONS = new Map(
  Object.entries({
    av: 'avenue',
    ave: 'avenue',
    cl: 'close',
    cres: 'crescent',
    ct: 'court',
    ctr: 'centre',
    center: 'centre',
    dr: 'drive',
    est: 'estate',
    gdns: 'gardens',
    gr: 'grove',
    gt: 'great',
    hosp: 'hospital',
    ind: 'industrial',
    ln: 'lane',
    mt: 'mount',
    pk: 'park',
    pl: 'place',
    rd: 'road',
    sch: 'school',
    sq: 'square',
    stn: 'station',
    terr: 'terrace',
    uni: 'university',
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

/** The word at `index` and what it may be short for. "St" is a saint at the start and a street at the end. */
export function listWordForms(words: string[], index: number): string[] {
  const word = words[index];
  const fullWord = ABBREVIATIONS.get(word);
  if (word !== 'st') return fullWord ? [word, fullWord] : [word];
  if (index === 0) return ['saint'];
  return index === words.length - 1 ? ['street'] : ['saint', 'street'];
}

export function hasDigit(word: string): boolean {
  return /\d/.test(word);
}
