import type { Feature } from '../feature.js';
import { OccupancyGrid } from '../geometry/occupancy-grid.js';
import { computeCentroid, createCircle } from '../geometry/polygon.js';
import type { Random } from '../random.js';
import { RIVER, RIVER_WIDTH_M } from '../skeleton/landscape.js';
import { ROUNDABOUTS } from '../skeleton/roads.js';
import { PARKS } from '../skeleton/sites.js';
import { placeBuildings } from './buildings.js';
import { createFields, placeFarms } from './countryside.js';
import { describeDistricts } from './land-use.js';
import { createLinearFeatures, MAPPED_RAILWAY } from './linear-features.js';
import { addMainRoads } from './main-roads.js';
import { addParkPaths, layOutSites } from './site-layout.js';
import { isMainRoad, isPath } from './street-classes.js';
import { growStreets } from './street-growth.js';
import { listPoints, type Street, StreetNetwork } from './street-network.js';

export interface Town {
  network: StreetNetwork;
  features: Feature[];
}

/** Builds the skeleton, then grows side streets, buildings and fields in the ground that each stage leaves. */
export function buildTown(random: Random): Town {
  const network = new StreetNetwork();
  addMainRoads(network);
  const sites = layOutSites(network, random);

  const obstacles = createObstacleGrid(network, sites, 4);
  growStreets({ network, obstacles, random });
  for (const park of sites.filter((site) => PARKS.some(({ tags }) => tags === site.tags))) {
    addParkPaths(network, park.points, computeCentroid(park.points), random);
  }
  const farms = placeFarms(network, obstacles, random);

  const occupied = createObstacleGrid(network, sites, 1.5);
  for (const street of network.streets) occupied.fillPolyline(listPoints(street), getWidthM(street));
  const buildings = placeBuildings(network.streets, occupied, random);
  const districts = describeDistricts(buildings, random);

  const developed = new OccupancyGrid(10);
  for (const { geometry, points } of [...districts, ...sites]) if (geometry === 'area') developed.fillPolygon(points);
  const fields = createFields(network, developed, random);

  return { network, features: [...fields, ...districts, ...sites, ...farms, ...createLinearFeatures(), ...buildings] };
}

function createObstacleGrid(network: StreetNetwork, sites: Feature[], cellSizeM: number): OccupancyGrid {
  const grid = new OccupancyGrid(cellSizeM);
  grid.fillPolyline(RIVER, RIVER_WIDTH_M + 30);
  grid.fillPolyline(MAPPED_RAILWAY, 36);
  for (const { points } of sites) grid.fillPolygon(points);
  for (const { point, radiusM } of ROUNDABOUTS) grid.fillPolygon(createCircle(point, radiusM + 18, 12));
  for (const street of network.streets) if (street.tags.highway === 'trunk') grid.fillPolyline(listPoints(street), 60);
  return grid;
}

function getWidthM(street: Street): number {
  if (isPath(street)) return 3;
  return isMainRoad(street) ? 14 : 8;
}
