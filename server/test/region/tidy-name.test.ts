import { expect, test } from 'vitest';
import { tidyName } from '../../src/region/tidy-name.js';

test.each([
  ['  High   Street ', 'High Street'],
  ['ST MARY`S CHURCH', "St Mary's Church"],
  ['NEWCASTLE UPON TYNE', 'Newcastle upon Tyne'],
  ['PEN-Y-BRYNIAU', 'Pen-y-Bryniau'],
  ['STAND 15A MARKET', 'Stand 15A Market'],
  ['ASDA', 'ASDA'],
  ['Celtic Manor & ICC', 'Celtic Manor & ICC'],
  ['Tŷ Glas', 'Tŷ Glas'],
])('tidies "%s" to "%s"', (name, expectedName) => {
  expect(tidyName(name)).toBe(expectedName);
});
