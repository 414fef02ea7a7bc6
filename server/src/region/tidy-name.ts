const MINOR_WORD = /(?<=[ -])(And|At|For|In|Of|On|The|To|Upon|Via|Y)(?=[ -])/g;

/** Normalises spacing and apostrophes, and converts a name in capitals to title case. */
export function tidyName(name: string): string {
  const spacedName = name
    .replace(/[\s\p{Cc}]+/gu, ' ')
    .replace(/[`´]/g, "'")
    .trim();
  // A short word in capitals, such as "ASDA" or "DVLA", is probably an abbreviation.
  const isInCapitals = !/\p{Ll}/u.test(spacedName) && /\p{Lu}{5}/u.test(spacedName);
  if (!isInCapitals) return spacedName;

  return spacedName
    .replace(
      /(?<![\p{L}\d'’])(\p{L})([\p{L}'’]*)/gu,
      (_, initial: string, rest: string) => initial + rest.toLowerCase(),
    )
    .replace(MINOR_WORD, (word) => word.toLowerCase());
}

/** Returns "Cardiff Central" for "Cardiff Central Rail Station". */
export function removeStationSuffix(name: string): string {
  return name.replace(/ Rail(way)? Station$/i, '');
}
