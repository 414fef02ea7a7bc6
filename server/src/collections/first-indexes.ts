/** Returns where each group starts when groups of these sizes are concatenated, followed by the total size. */
export function computeFirstIndexes(sizes: ArrayLike<number>): Int32Array {
  const firstIndexes = new Int32Array(sizes.length + 1);
  for (let index = 0; index < sizes.length; index++) firstIndexes[index + 1] = firstIndexes[index] + sizes[index];
  return firstIndexes;
}
