/** `npm run sample-region -- <output-directory>`: writes the sample region, as an example of a region directory. */
import { getToday, systemClock } from '../src/clock.js';
import { resolveArgumentPath } from '../src/entry-point.js';
import { generateSampleRegion } from './sample-region/index.js';

const outputDirectory = process.argv.at(2);
if (!outputDirectory) throw new Error('Usage: npm run sample-region -- <output-directory>');

await generateSampleRegion(resolveArgumentPath(outputDirectory), getToday(systemClock));
