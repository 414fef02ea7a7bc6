/** For an index that the data's own structure guarantees. */
export function getElement<Element>(elements: readonly Element[], index: number): Element {
  const element = elements[index];
  if (element === undefined) throw new RangeError(`index ${index} is outside an array of length ${elements.length}`);
  return element;
}
