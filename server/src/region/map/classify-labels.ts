import type { OsmTags } from '../osm/osm-data.js';
import { computeMinZoom } from './classify-areas.js';
import type { Classification } from './map-feature.js';
import { findTagClass, type TagClasses } from './tag-classes.js';

/** The zoom at which a label appears. An area's label appears sooner if the area is large enough to hold it. */
const LABEL_MIN_ZOOMS = {
  city: 7,
  town: 8,
  village: 10,
  suburb: 11,
  hamlet: 13,
  neighbourhood: 14,
  hospital: 14,
  attraction: 15,
  civic: 15,
  education: 16,
  shopping: 16,
  park: 16,
  water: 16,
  bay: 12,
  peak: 13,
  worship: 17,
  estate: 17,
};

const LABEL_CLASSES: TagClasses<keyof typeof LABEL_MIN_ZOOMS> = {
  city: { place: ['city'] },
  town: { place: ['town'] },
  village: { place: ['village'] },
  suburb: { place: ['suburb', 'quarter'] },
  hamlet: { place: ['hamlet'] },
  neighbourhood: { place: ['neighbourhood'] },
  hospital: { amenity: ['hospital'] },
  attraction: {
    tourism: ['museum', 'attraction', 'zoo', 'theme_park', 'gallery'],
    historic: ['castle'],
    building: ['cathedral'],
    leisure: ['stadium'],
    amenity: ['theatre', 'cinema', 'arts_centre'],
  },
  civic: {
    amenity: ['townhall', 'library', 'courthouse', 'bus_station', 'ferry_terminal', 'marketplace'],
    leisure: ['sports_centre'],
  },
  education: { amenity: ['school', 'college', 'university'] },
  shopping: { shop: ['mall', 'supermarket'], landuse: ['retail'] },
  park: {
    leisure: ['park', 'nature_reserve', 'golf_course', 'recreation_ground', 'common'],
    landuse: ['forest', 'cemetery', 'recreation_ground', 'village_green'],
    natural: ['wood'],
  },
  water: { natural: ['water'], waterway: ['dock'], landuse: ['reservoir'] },
  bay: { natural: ['bay'] },
  peak: { natural: ['peak'] },
  worship: { amenity: ['place_of_worship'] },
  estate: { landuse: ['industrial', 'commercial'] },
};

const LABELLED_AREA_WIDTH_PX = 44;
/** However large an area is, its label appears at most this many zoom levels early. */
const MAX_ZOOM_ADVANCE = 3;

export function classifyLabel(tags: OsmTags, name: string, areaM2 = 0): Classification | undefined {
  const labelClass = findTagClass(LABEL_CLASSES, tags);
  // A river's name runs along its centre line instead.
  if (!labelClass || tags.water === 'river') return undefined;
  const classMinZoom = LABEL_MIN_ZOOMS[labelClass];
  const areaMinZoom = Math.max(classMinZoom - MAX_ZOOM_ADVANCE, computeMinZoom(areaM2, LABELLED_AREA_WIDTH_PX));
  return { layer: 'point_label', class: labelClass, name, minZoom: Math.min(classMinZoom, areaMinZoom) };
}
