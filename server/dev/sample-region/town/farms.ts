import { createAreaFeature, createPointFeature, type Feature } from '../feature.js';
import { movePoint, RIGHT_ANGLE } from '../geometry/point.js';
import { createRectangle } from '../geometry/polygon.js';
import { samplePolyline } from '../geometry/polyline.js';
import { findDistrict } from '../skeleton/districts.js';
import { FARM_NAMES } from '../skeleton/street-names.js';
import { hasFrontage } from './street-classes.js';
import { listPoints } from './street-network.js';
import type { GrowthContext } from './street-tracer.js';

/** Returns farmyards beside the country roads, and adds their drives to `network`. */
export function placeFarms({ network, obstacles, random }: GrowthContext): Feature[] {
  const roadsidePoses = network.streets
    .filter(hasFrontage)
    .flatMap((street) => samplePolyline(listPoints(street), 420).slice(1, -1));
  const features: Feature[] = [];
  let farmCount = 0;
  for (const roadside of roadsidePoses) {
    const heading = roadside.heading + random.pickItem([RIGHT_ANGLE, -RIGHT_ANGLE]);
    const point = movePoint(roadside.point, heading, random.getNumber(60, 220), random.getNumber(-30, 30));
    const yard = createRectangle({ point, heading }, 85, 95);
    const isRural = !findDistrict(roadside.point) && !findDistrict(point) && !network.findNearest(point, 55);
    if (
      !isRural ||
      obstacles.overlapsPolygon(yard) ||
      obstacles.overlapsSegment(roadside.point, point) ||
      random.getBoolean(0.6)
    )
      continue;

    network.addStreet([roadside.point, point], { highway: 'service' });
    const barns = [
      [22, 0, 13, 38],
      [-4, 27, 30, 12],
      [-8, -25, 16, 9],
    ].map(([forwardM, leftM, lengthM, widthM]) =>
      createRectangle(
        { point: movePoint(point, heading, forwardM, leftM), heading },
        lengthM * random.getNumber(0.7, 1.2),
        widthM,
      ),
    );
    features.push(
      createAreaFeature(yard, { landuse: 'farmyard' }),
      ...barns.map((barn) => createAreaFeature(barn, { building: 'farm_auxiliary' })),
    );
    if (farmCount % 2 === 0 && farmCount / 2 < FARM_NAMES.length) {
      features.push(
        createPointFeature(point, { place: 'isolated_dwelling', name: `${FARM_NAMES[farmCount / 2]} Farm` }),
      );
    }
    farmCount++;
  }
  return features;
}
