import { fakeRegionBundle } from '@test/fakes/fake-region-bundle';

import { loadNativeRegionBundle } from '@/shared/map/native/load-native-region-bundle';
import { getRegionAssets } from '@/shared/map/native/region-assets';

const mockCopies: Record<string, string> = {};

jest.mock('@/shared/map/native/region-assets');
jest.mock('expo-asset', () => ({
  Asset: {
    fromModule: (moduleId: number) => ({
      downloadAsync: async () => ({ localUri: `file:///cache/asset-${moduleId}` }),
    }),
  },
}));
jest.mock('expo-file-system', () => {
  class Entry {
    uri: string;
    parentDirectory = { create: jest.fn() };
    constructor(...parts: (Entry | string)[]) {
      this.uri = parts.map((part) => (typeof part === 'string' ? part : part.uri)).join('/');
    }
    async copy(destination: Entry) {
      mockCopies[destination.uri] = this.uri;
    }
  }
  return { File: Entry, Directory: Entry, Paths: { cache: 'file:///cache' } };
});

function bundleAssets(modules: Record<string, unknown>) {
  const loadModule = <Module>(path: string) => modules[path] as Module;
  jest.mocked(getRegionAssets).mockReturnValue(Object.assign(loadModule, { keys: () => Object.keys(modules) }));
}

const MODULES = { './manifest.json': fakeRegionBundle, './tiles.pmtiles': 1, './glyphs/jost-regular/0-255.pbf': 2 };

test('the tiles are read from the extracted archive', async () => {
  bundleAssets(MODULES);

  expect((await loadNativeRegionBundle()).tilesUrl).toBe('pmtiles://file:///cache/asset-1');
});

test('each glyph range is copied to where the template points', async () => {
  bundleAssets(MODULES);

  const { glyphsUrl } = await loadNativeRegionBundle();

  expect(mockCopies[glyphsUrl.replace('{fontstack}', 'jost-regular').replace('{range}', '0-255')]).toBe(
    'file:///cache/asset-2',
  );
});

test('a bundle without a map names the command that builds one', async () => {
  bundleAssets({});

  await expect(loadNativeRegionBundle()).rejects.toThrow('run build-map');
});

test('a map of another format version is refused', async () => {
  bundleAssets({ ...MODULES, './manifest.json': { ...fakeRegionBundle, formatVersion: 2 } });

  await expect(loadNativeRegionBundle()).rejects.toThrow('formatVersion 2, expected 1');
});
