/** `npm run sample-region -- <output-directory>`: writes the sample region, as an example of a region directory. */
import path from 'node:path';
import { DateTime } from 'luxon';
import { LOCAL_TIME_ZONE } from '../src/clock.js';
import { generateSampleRegion } from './sample-region/index.js';

const outputDirectory = process.argv.at(2);
if (!outputDirectory) throw new Error('Usage: npm run sample-region -- <output-directory>');

const today = DateTime.now().setZone(LOCAL_TIME_ZONE).toFormat('yyyy-MM-dd');
await generateSampleRegion(path.resolve(process.env.INIT_CWD ?? '', outputDirectory), today);
