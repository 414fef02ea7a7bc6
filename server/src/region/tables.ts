export interface RegionTables {
  /** Holds at most one row. */
  regionImports: {
    version: string;
    formatVersion: number;
    importedAt: Date;
  };
  /** One row for each property of `RegionData`. */
  regionParts: {
    name: string;
    content: Buffer;
  };
}
