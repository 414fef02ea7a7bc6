import type { OsmTags } from '../osm/osm-data.js';
import type { Classification } from './map-feature.js';
import { findTagClass, type TagClasses } from './tag-classes.js';

/** The width of one screen pixel at zoom 0, at British latitudes. */
const PIXEL_WIDTH_M_AT_ZOOM_0 = 48_000;
const MIN_AREA_WIDTH_PX = 3;
const BUILDING_MIN_ZOOM = 14;
const LARGE_BUILDING_AREA_M2 = 1500;

const AREA_CLASSES: TagClasses = {
  water: { natural: ['water'], waterway: ['riverbank', 'dock'], landuse: ['reservoir', 'basin'], leisure: ['marina'] },
  deck: { man_made: ['pier', 'breakwater'] },
  pitch: { leisure: ['pitch', 'playground', 'track'] },
  park: {
    leisure: ['park', 'garden', 'golf_course', 'recreation_ground', 'common'],
    landuse: ['recreation_ground', 'village_green', 'cemetery'],
    amenity: ['grave_yard'],
  },
  wood: { natural: ['wood'], landuse: ['forest'] },
  grass: { landuse: ['grass', 'meadow', 'allotments', 'orchard'], natural: ['grassland', 'heath', 'scrub', 'wetland'] },
  sand: { natural: ['beach', 'sand'] },
  hospital: { amenity: ['hospital'] },
  education: { amenity: ['school', 'college', 'university'] },
  paved: { amenity: ['parking', 'bus_station'], place: ['square'], railway: ['platform'] },
  commercial: { landuse: ['retail', 'commercial'] },
  industrial: { landuse: ['industrial', 'railway', 'port', 'quarry'] },
  residential: { landuse: ['residential'] },
  farmland: { landuse: ['farmland'] },
};

/** Returns the lowest zoom at which an area of `areaM2` is about `widthPx` across. */
export function computeMinZoom(areaM2: number, widthPx: number): number {
  return Math.ceil(Math.log2((PIXEL_WIDTH_M_AT_ZOOM_0 * widthPx) / Math.sqrt(Math.max(areaM2, 1))));
}

export function classifyArea(tags: OsmTags, areaM2: number): Classification | undefined {
  if (tags.building && tags.building !== 'no') {
    return { layer: 'building', minZoom: areaM2 >= LARGE_BUILDING_AREA_M2 ? BUILDING_MIN_ZOOM - 1 : BUILDING_MIN_ZOOM };
  }
  const areaClass = tags.highway === 'pedestrian' && tags.area === 'yes' ? 'paved' : findTagClass(AREA_CLASSES, tags);
  if (!areaClass) return undefined;
  const minZoom = computeMinZoom(areaM2, MIN_AREA_WIDTH_PX);
  if (areaClass === 'water' && tags.tidal === 'yes') return { layer: 'sea', minZoom };
  if (areaClass === 'water' || areaClass === 'deck') return { layer: areaClass, minZoom };
  return { layer: 'landuse', class: areaClass, minZoom };
}
