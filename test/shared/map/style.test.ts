import { validateStyleMin, type StyleSpecification } from '@maplibre/maplibre-gl-style-spec';
import { fakeRegionBundle } from '@test/fakes/fake-region-bundle';

import { OVERLAY_SOURCE_IDS } from '@/shared/map/overlay-sources';
import { PIN_COLOR_TOKENS } from '@/shared/map/pin-appearance';
import { PIN_IMAGES } from '@/shared/map/pin-images';
import { createBaseStyle, getAnchorLayerId } from '@/shared/map/style/base-style';
import { createOverlayLayers } from '@/shared/map/style/overlay-layers';

describe.each(['light', 'dark'] as const)('the %s style', (colorScheme) => {
  const baseStyle = createBaseStyle(fakeRegionBundle, colorScheme);
  const layers = [...baseStyle.layers, ...Object.values(createOverlayLayers(colorScheme)).flat()];

  test('passes the MapLibre style validator with its overlays', () => {
    const emptySource = { type: 'geojson', data: { type: 'FeatureCollection', features: [] } };
    const sources = { ...baseStyle.sources, ...Object.fromEntries(OVERLAY_SOURCE_IDS.map((id) => [id, emptySource])) };

    expect(validateStyleMin({ ...baseStyle, sources, layers } as StyleSpecification)).toEqual([]);
  });

  test('names one font on every layer that has text', () => {
    const fontStacks = layers.flatMap((layer) =>
      layer.type === 'symbol' && layer.layout?.['text-field'] ? [JSON.stringify(layer.layout['text-font'])] : [],
    );

    expect(fontStacks.filter((stack) => !/\["(jost|cormorant)-\w+"\]/.test(stack))).toEqual([]);
  });

  test('has the anchor that each overlay layer waits for', () => {
    const overlayLayers = createOverlayLayers(colorScheme);
    const anchorIds = OVERLAY_SOURCE_IDS.flatMap((id) => overlayLayers[id].map((layer) => getAnchorLayerId(id, layer)));

    expect(baseStyle.layers.map(({ id }) => id)).toEqual(expect.arrayContaining(anchorIds));
  });

  test('refers to no network address', () => {
    expect(JSON.stringify(baseStyle)).not.toMatch(/https?:/);
  });

  test('has an image for every kind of pin, selected or not', () => {
    const expectedNames = Object.keys(PIN_COLOR_TOKENS).flatMap((kind) => [
      `${kind}-${colorScheme}`,
      `${kind}-selected-${colorScheme}`,
    ]);

    expect(Object.keys(PIN_IMAGES)).toEqual(expect.arrayContaining(expectedNames));
  });
});
