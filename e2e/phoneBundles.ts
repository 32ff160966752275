/** Checks the output of `expo export`. `npm run bundle` runs this file after exporting. */
import assert from 'node:assert/strict';
import { readFileSync, statSync } from 'node:fs';
import { describe, it } from 'node:test';

const MAX_BUNDLE_BYTES = 6_500_000;

function readJson(path) {
  return JSON.parse(readFileSync(`dist/${path}`, 'utf8'));
}

for (const platform of ['android', 'ios']) {
  describe(`the ${platform} bundle`, () => {
    const { bundle, assets } = readJson('metadata.json').fileMetadata[platform];
    const { sources } = readJson(`${bundle}.map`);
    const projectSources = sources.filter(
      (path) => /\.tsx?$/.test(path) && !path.includes('node_modules'),
    );

    it('holds no project code outside src/ but the entry point', () => {
      assert.deepEqual(
        projectSources.filter((path) => !path.startsWith('/src/')),
        ['/index.tsx'],
      );
    });

    it('holds no library of the browser preview', () => {
      assert.deepEqual(
        sources.filter((path) => /\/(leaflet|pdfjs-dist|react-native-web)\//.test(path)),
        [],
      );
    });

    it('is under 6.5 MB of bytecode', () => {
      const { size } = statSync(`dist/${bundle}`);

      assert.ok(
        size < MAX_BUNDLE_BYTES,
        `size must be under ${MAX_BUNDLE_BYTES}, received ${size}`,
      );
    });

    it('has four Inter weights and Ionicons as its only fonts', () => {
      assert.equal(assets.filter(({ ext }) => ext === 'ttf').length, 5);
    });
  });
}
