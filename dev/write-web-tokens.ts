/** Writes the app's colour tokens as the CSS variables that the server's web pages use. */
import { writeFileSync } from 'node:fs';

import { PALETTE, type Colors } from '../src/shared/theme/palette';

function formatRootRule(colors: Colors): string {
  const declarations = Object.entries(colors).map(([token, value]) => `--${token}: ${value};`);
  return `:root { ${declarations.join(' ')} }`;
}

writeFileSync(
  'server/web/static/tokens.css',
  `/* Generated from the app's palette by \`npm run generate\`. Do not edit. */
${formatRootRule(PALETTE.light)}
@media (prefers-color-scheme: dark) { ${formatRootRule(PALETTE.dark)} }
`,
);
