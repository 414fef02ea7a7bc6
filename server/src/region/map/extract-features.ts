import type { Position } from 'geojson';
import polylabel from 'polylabel';
import { getOrInsert } from '../../collections/maps.js';
import type { Bounds } from '../../geo/index.js';
import { getWayRuns, type OsmData, type OsmRelation, type OsmTags, type OsmWay } from '../osm/osm-data.js';
import { classifyArea } from './classify-areas.js';
import { classifyLabel } from './classify-labels.js';
import { classifyLine } from './classify-lines.js';
import { assemblePolygons, computeAreaM2, isClosed, joinLines } from './geometry.js';
import { findUnbundledCharacter } from './glyph-ranges.js';
import { createFeature, type Classification, type MapFeature } from './map-feature.js';
import { buildSea } from './sea.js';

/** About 10 m. */
const LABEL_PRECISION_DEGREES = 0.0001;

interface Area {
  tags: OsmTags;
  rings: Position[][];
  areaM2: number;
}

/** Returns the features of the base map, in drawing order within each layer. `frame` bounds the open sea. */
export function extractFeatures(osm: OsmData, frame: Bounds): MapFeature[] {
  const areas = listAreas(osm);
  return [...extractAreas(areas), ...extractSea(osm, frame), ...extractLines(osm), ...extractPointLabels(osm, areas)];
}

/** Largest first, so that a park is drawn over the estate that contains it. */
function listAreas(osm: OsmData): Area[] {
  const createArea = (tags: OsmTags, rings: Position[][]) => ({ tags, rings, areaM2: computeAreaM2(rings[0]) });
  const wayAreas = [...osm.ways.values()].flatMap((way) =>
    getWayLines(osm, way)
      .filter(isClosed)
      .map((ring) => createArea(way.tags, [ring])),
  );
  const relationAreas = [...osm.relations.values()]
    .filter((relation) => relation.tags.type === 'multipolygon')
    .flatMap((relation) => getRelationPolygons(osm, relation).map((rings) => createArea(relation.tags, rings)));
  return [...wayAreas, ...relationAreas].sort((a, b) => b.areaM2 - a.areaM2);
}

function extractAreas(areas: Area[]): MapFeature[] {
  return areas.flatMap(({ tags, rings, areaM2 }) => {
    const classification = classifyArea(tags, areaM2);
    return classification ? createFeature(classification, { type: 'Polygon', coordinates: rings }) : [];
  });
}

function extractSea(osm: OsmData, frame: Bounds): MapFeature[] {
  const coastlineWays = [...osm.ways.values()].filter((way) => way.tags.natural === 'coastline');
  const rings = buildSea(
    coastlineWays.flatMap((way) => getWayLines(osm, way)),
    frame,
  );
  return rings ? [createFeature({ layer: 'sea', minZoom: 0 }, { type: 'Polygon', coordinates: rings })] : [];
}

/** OSM splits a street wherever a tag changes. Joining the pieces leaves room for its label and keeps dashes even. */
function extractLines(osm: OsmData): MapFeature[] {
  const groups = new Map<string, { classification: Classification; lines: Position[][] }>();
  for (const way of osm.ways.values()) {
    for (const classification of classifyLine(way.tags, getLabel(way.tags))) {
      const key = JSON.stringify(classification);
      const group = getOrInsert(groups, key, () => ({ classification, lines: [] }));
      group.lines.push(...getWayLines(osm, way));
    }
  }
  return [...groups.values()].flatMap(({ classification, lines }) =>
    joinLines(lines, { canReverse: true }).map((coordinates) =>
      createFeature(classification, { type: 'LineString', coordinates }),
    ),
  );
}

function extractPointLabels(osm: OsmData, areas: Area[]): MapFeature[] {
  const labelsByKey = new Map<string, MapFeature>();
  function addLabel(tags: OsmTags, areaM2: number, getPosition: () => Position) {
    const name = getLabel(tags);
    const classification = name && classifyLabel(tags, name, areaM2);
    if (!classification) return;
    const [lon, lat] = getPosition();
    // One site is often mapped as several areas and a node: keep the largest within about a kilometre.
    const key = [name, classification.class, lon.toFixed(2), lat.toFixed(2)].join();
    if (labelsByKey.has(key)) return;
    labelsByKey.set(key, createFeature(classification, { type: 'Point', coordinates: [lon, lat] }));
  }

  for (const { tags, rings, areaM2 } of areas) {
    // A settlement's outline repeats the name of its node.
    if (!tags.place) addLabel(tags, areaM2, () => findLabelPosition(rings));
  }
  for (const node of osm.nodes.values()) addLabel(node.tags, 0, () => [node.lon, node.lat]);
  return [...labelsByKey.values()];
}

function findLabelPosition(rings: Position[][]): Position {
  const pairRings = rings.map((ring) => ring.map(([lon, lat]): [number, number] => [lon, lat]));
  return polylabel(pairRings, LABEL_PRECISION_DEGREES);
}

function getLabel({ name, 'name:en': englishName }: OsmTags): string | undefined {
  return (name && findUnbundledCharacter(name) ? (englishName ?? name) : name)?.normalize();
}

function getWayLines(osm: OsmData, way: OsmWay): Position[][] {
  return getWayRuns(osm, way).map((nodes) => nodes.map(({ lon, lat }) => [lon, lat]));
}

function getRelationPolygons(osm: OsmData, relation: OsmRelation): Position[][][] {
  const getMemberLines = (isInner: boolean) =>
    relation.members.flatMap(({ type, ref, role }) => {
      const way = type === 'way' && (role === 'inner') === isInner && osm.ways.get(ref);
      return way ? getWayLines(osm, way) : [];
    });
  return assemblePolygons(getMemberLines(false), getMemberLines(true));
}
