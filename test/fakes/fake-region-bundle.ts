import type { RegionBundle } from '../../src/shared/map/region-bundle';

/** A rectangle of about 14 by 11 km around 52, -1. */
export const fakeRegionBundle: RegionBundle = {
  formatVersion: 1,
  name: 'Testford',
  councilName: 'Testford Borough Council',
  center: { lat: 52, lon: -1 },
  coverage: {
    type: 'MultiPolygon',
    coordinates: [
      [
        [
          [-1.1, 51.95],
          [-0.9, 51.95],
          [-0.9, 52.05],
          [-1.1, 52.05],
          [-1.1, 51.95],
        ],
      ],
    ],
  },
  bounds: [-1.1, 51.95, -0.9, 52.05],
  attributions: ['© Testford Borough Council'],
  glyphRangeStarts: [0, 256, 8192],
  tilesUrl: 'pmtiles://file:///region/tiles.pmtiles',
  glyphsUrl: 'file:///region/glyphs/{fontstack}/{range}.pbf',
};
