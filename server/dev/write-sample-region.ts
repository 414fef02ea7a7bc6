/** `npm run sample-region -- <output-directory>`: writes the sample region, as an example of a region directory. */
import path from 'node:path';
import { getToday, systemClock } from '../src/clock.js';
import { generateSampleRegion } from './sample-region/index.js';

const outputDirectory = process.argv.at(2);
if (!outputDirectory) throw new Error('Usage: npm run sample-region -- <output-directory>');

const today = getToday(systemClock);
await generateSampleRegion(path.resolve(process.env.INIT_CWD ?? '', outputDirectory), today);
