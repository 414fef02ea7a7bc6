/** Consecutive rows nearly always repeat their trip, shape or headsign, and comparing text is faster than hashing it. */
export function cacheLastResult<Result>(lookUp: (key: string) => Result): (key: string) => Result {
  let last: { key: string; result: Result } | undefined;
  return (key) => {
    if (last === undefined || last.key !== key) last = { key, result: lookUp(key) };
    return last.result;
  };
}
