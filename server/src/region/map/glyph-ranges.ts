import { readFile } from 'node:fs/promises';
import { createRequire } from 'node:module';
import opentype, { type Font } from 'opentype.js';
import { PbfWriter } from 'pbf';
import { renderGlyphBitmap } from './glyph-bitmap.js';

const RANGE_LENGTH = 256;
/** Latin with its extensions and combining marks, general punctuation, and letterlike symbols. */
export const GLYPH_RANGE_STARTS = [0, 256, 512, 768, 7680, 8192, 8448];

/** Keyed by the name that the app's map style uses in `text-font`. */
const FONT_MODULES = {
  'jost-regular': '@expo-google-fonts/jost/400Regular/Jost_400Regular.ttf',
  'jost-medium': '@expo-google-fonts/jost/500Medium/Jost_500Medium.ttf',
  'jost-italic': '@expo-google-fonts/jost/400Regular_Italic/Jost_400Regular_Italic.ttf',
  'cormorant-bold': '@expo-google-fonts/cormorant-garamond/700Bold/CormorantGaramond_700Bold.ttf',
};

/** MapLibre lays out glyphs at 24 px, and measures `top` from a line this far above the baseline. */
const FONT_SIZE_PX = 24;
const ASCENT_PX = 25;

export interface GlyphRange {
  fontName: string;
  /** For example `256-511`. */
  rangeName: string;
  data: Uint8Array;
}

/** Returns the first character of `label`, as written or in upper case, whose glyph range is not bundled. */
export function findUnbundledCharacter(label: string): string | undefined {
  return [...label, ...label.toUpperCase()].find((character) => {
    const codePoint = character.codePointAt(0) ?? 0;
    return !GLYPH_RANGE_STARTS.includes(codePoint - (codePoint % RANGE_LENGTH));
  });
}

export async function buildGlyphRanges(): Promise<GlyphRange[]> {
  const glyphRanges = [];
  for (const [fontName, moduleName] of Object.entries(FONT_MODULES)) {
    const file = await readFile(createRequire(import.meta.url).resolve(moduleName));
    const font = opentype.parse(new Uint8Array(file).buffer);
    for (const start of GLYPH_RANGE_STARTS) {
      const rangeName = `${start}-${start + RANGE_LENGTH - 1}`;
      const writer = new PbfWriter();
      writer.writeMessage(1, writeFontStack, { font, fontName, rangeName, start });
      glyphRanges.push({ fontName, rangeName, data: writer.finish() });
    }
  }
  return glyphRanges;
}

// The field numbers below are those of MapLibre's glyphs.proto.

function writeFontStack(stack: { font: Font; fontName: string; rangeName: string; start: number }, writer: PbfWriter) {
  writer.writeStringField(1, stack.fontName);
  writer.writeStringField(2, stack.rangeName);
  for (let codePoint = stack.start; codePoint < stack.start + RANGE_LENGTH; codePoint++) {
    const hasGlyph = stack.font.charToGlyphIndex(String.fromCodePoint(codePoint)) > 0;
    if (hasGlyph) writer.writeMessage(3, writeGlyph, { font: stack.font, codePoint });
  }
}

function writeGlyph({ font, codePoint }: { font: Font; codePoint: number }, writer: PbfWriter) {
  const glyph = font.charToGlyph(String.fromCodePoint(codePoint));
  const bitmap = renderGlyphBitmap(glyph.getPath(0, 0, FONT_SIZE_PX).commands);
  writer.writeVarintField(1, codePoint);
  if (bitmap) writer.writeBytesField(2, bitmap.pixels);
  writer.writeVarintField(3, bitmap?.width ?? 0);
  writer.writeVarintField(4, bitmap?.height ?? 0);
  writer.writeSVarintField(5, bitmap?.left ?? 0);
  writer.writeSVarintField(6, (bitmap?.top ?? 0) - ASCENT_PX);
  writer.writeVarintField(7, Math.round(((glyph.advanceWidth ?? 0) * FONT_SIZE_PX) / font.unitsPerEm));
}
