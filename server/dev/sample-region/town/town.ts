import type { Feature } from '../feature.js';
import { OccupancyGrid } from '../geometry/occupancy-grid.js';
import { createCircle } from '../geometry/polygon.js';
import type { Random } from '../random.js';
import { RIVER, RIVER_MAX_WIDTH_M } from '../skeleton/landscape.js';
import { MAPPED_RAILWAY } from '../skeleton/railway.js';
import { ROUNDABOUTS } from '../skeleton/roads.js';
import { placeBuildings } from './buildings.js';
import { placeFarms } from './farms.js';
import { createFields } from './fields.js';
import { placeInfillSites } from './infill-sites.js';
import { describeDistricts } from './land-use.js';
import { createLinearFeatures } from './linear-features.js';
import { addMainRoads } from './main-roads.js';
import { addParkPaths, layOutParks } from './parks.js';
import { layOutSites } from './site-layout.js';
import { isMainRoad, isPath } from './street-classes.js';
import { addAlleys, growStreets } from './street-growth.js';
import { listPoints, type Street, StreetNetwork } from './street-network.js';

export interface Town {
  network: StreetNetwork;
  features: Feature[];
}

/** Builds the skeleton, then grows side streets, buildings and fields, each in the ground that the last stage leaves. */
export function buildTown(random: Random): Town {
  const network = new StreetNetwork();
  addMainRoads(network);

  // Streets avoid `obstacles`. Buildings avoid `occupied`, which is finer and also holds the streets.
  const obstacles = createCorridorGrid(network, 4);
  const occupied = createCorridorGrid(network, 1.5);
  const context = { network, obstacles, random };
  const reserveAreas = (features: Feature[]) => {
    fillAreas(obstacles, features);
    fillAreas(occupied, features);
    return features;
  };

  const sites = reserveAreas(layOutSites(network, random));
  const parks = reserveAreas(layOutParks(context));
  growStreets(context, 0);
  fillStreets(occupied, network.streets);
  const infillSites = reserveAreas(placeInfillSites(network.streets, occupied, random));

  const filledStreetCount = network.streets.length;
  for (const roundIndex of [1, 2, 3]) growStreets(context, roundIndex);
  addAlleys(context);
  for (const park of parks) addParkPaths(context, park.points);
  const farms = placeFarms(context);
  fillStreets(occupied, network.streets.slice(filledStreetCount));

  const buildings = placeBuildings(network.streets, occupied, random);
  const builtAreas = [...describeDistricts(buildings, random), ...sites, ...parks, ...infillSites];
  const developed = new OccupancyGrid(10);
  const linearFeatures = createLinearFeatures(random);
  fillAreas(developed, [...builtAreas, ...linearFeatures.filter(({ tags }) => tags.natural === 'wood')]);
  const fields = createFields(network, developed, random);

  return { network, features: [...fields, ...builtAreas, ...farms, ...linearFeatures, ...buildings] };
}

/** Returns a grid of the river, the railway, the bypass and the roundabouts, with their verges. */
function createCorridorGrid(network: StreetNetwork, cellSizeM: number): OccupancyGrid {
  const grid = new OccupancyGrid(cellSizeM);
  grid.fillPolyline(RIVER, 2 * RIVER_MAX_WIDTH_M);
  grid.fillPolyline(MAPPED_RAILWAY, 40);
  for (const { point, radiusM } of ROUNDABOUTS) grid.fillPolygon(createCircle(point, radiusM + 18, 12));
  for (const street of network.streets) if (street.tags.highway === 'trunk') grid.fillPolyline(listPoints(street), 80);
  return grid;
}

function fillAreas(grid: OccupancyGrid, features: Feature[]): void {
  for (const { geometry, points } of features) if (geometry === 'area') grid.fillPolygon(points);
}

function fillStreets(grid: OccupancyGrid, streets: Street[]): void {
  for (const street of streets) grid.fillPolyline(listPoints(street), getWidthM(street));
}

function getWidthM(street: Street): number {
  if (isPath(street)) return street.tags.name ? 22 : 3;
  return isMainRoad(street) ? 13 : 7;
}
