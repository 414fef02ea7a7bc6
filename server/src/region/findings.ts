/** Something that an import did to its input, or that the operator should know, with a count. */
export interface Finding {
  kind: 'repaired' | 'skipped' | 'warning';
  fileName: string;
  description: string;
  count: number;
  /** The first occurrence, such as `trip_id "42"`. */
  example: string;
}

export class Findings {
  private readonly findingsByKey = new Map<string, Finding>();

  add(kind: Finding['kind'], fileName: string, description: string, example: string | (() => string)): void {
    const key = `${fileName}\n${description}`;
    const finding = this.findingsByKey.get(key);
    if (finding) {
      finding.count += 1;
      return;
    }
    const exampleText = typeof example === 'string' ? example : example();
    this.findingsByKey.set(key, { kind, fileName, description, count: 1, example: exampleText });
  }

  toArray(): Finding[] {
    return [...this.findingsByKey.values()];
  }
}
