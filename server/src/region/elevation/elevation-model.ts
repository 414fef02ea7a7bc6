import proj4 from 'proj4';

import type { Coordinate } from '../../geo/index.js';
import type { AsciiGrid } from './ascii-grid.js';

export interface ElevationModel {
  /** NaN where no tile has a value. */
  getElevationM(coordinate: Coordinate): number;
}

/** EPSG:27700 with the Ordnance Survey's Helmert parameters, which are accurate to about 3 m. */
const BRITISH_NATIONAL_GRID =
  '+proj=tmerc +lat_0=49 +lon_0=-2 +k=0.9996012717 +x_0=400000 +y_0=-100000 +ellps=airy ' +
  '+towgs84=446.448,-125.157,542.06,0.1502,0.247,0.8421,-20.4894 +units=m';

const gridProjection = proj4('WGS84', BRITISH_NATIONAL_GRID);

export function projectToNationalGrid({ lat, lon }: Coordinate): { easting: number; northing: number } {
  const [easting, northing] = gridProjection.forward([lon, lat]);
  return { easting, northing };
}

/** Interpolates between the four nearest cell centres, which may lie in neighbouring tiles. */
export function createElevationModel(grids: AsciiGrid[]): ElevationModel {
  return {
    getElevationM(coordinate) {
      const { easting, northing } = projectToNationalGrid(coordinate);
      const grid = grids.find((candidate) => containsPosition(candidate, easting, northing));
      if (!grid) return NaN;

      const column = (easting - grid.west) / grid.cellSizeM - 0.5;
      const row = (northing - grid.south) / grid.cellSizeM - 0.5;
      let weightedSum = 0;
      let totalWeight = 0;
      for (const cellColumn of [Math.floor(column), Math.floor(column) + 1]) {
        for (const cellRow of [Math.floor(row), Math.floor(row) + 1]) {
          const cellEasting = grid.west + (cellColumn + 0.5) * grid.cellSizeM;
          const cellNorthing = grid.south + (cellRow + 0.5) * grid.cellSizeM;
          const elevationM = getCellValue(grids, cellEasting, cellNorthing);
          if (Number.isNaN(elevationM)) continue;
          const weight = (1 - Math.abs(column - cellColumn)) * (1 - Math.abs(row - cellRow));
          weightedSum += weight * elevationM;
          totalWeight += weight;
        }
      }
      return weightedSum / totalWeight;
    },
  };
}

function containsPosition(grid: AsciiGrid, easting: number, northing: number): boolean {
  const { west, south, cellSizeM } = grid;
  return (
    easting >= west &&
    easting < west + grid.columnCount * cellSizeM &&
    northing >= south &&
    northing < south + grid.rowCount * cellSizeM
  );
}

function getCellValue(grids: AsciiGrid[], easting: number, northing: number): number {
  const grid = grids.find((candidate) => containsPosition(candidate, easting, northing));
  if (!grid) return NaN;
  const column = Math.floor((easting - grid.west) / grid.cellSizeM);
  const row = grid.rowCount - 1 - Math.floor((northing - grid.south) / grid.cellSizeM);
  return grid.elevationsM[row * grid.columnCount + column];
}
