import type { DownloadProgress } from '../../../src/platform/fileSystem';
import { NEIGHBOR_MUNICIPALITIES, VALMERY } from '../../fixtures/municipalities';
import type { Scene, SceneDriver } from '../scene';

async function chooseMunicipality(app: SceneDriver, name: string): Promise<void> {
  await app.openMenuEntry(app.t('planningDocuments.title'));
  await app.press(app.t('planningDocuments.chooseMunicipality'));
  await app.fill(app.t('municipalities.searchLabel'), name);
  await app.waitUntilIdle();
  await app.press(name);
}

/** Makes every later download report `progress`, then wait until it is aborted. */
function stallDownloads(app: SceneDriver, progress: DownloadProgress): Promise<void> {
  return app.page.evaluate((value) => {
    window.arpentPreview.device.cacheFiles.downloadFile = (_url, _path, { signal, onProgress }) =>
      new Promise((_resolve, reject) => {
        signal.addEventListener('abort', reject);
        onProgress(value);
      });
  }, progress);
}

export const scenes: Scene[] = [
  {
    name: 'planning-list',
    async run(app) {
      await app.openMenuEntry(app.t('planningDocuments.title'));
      await app.capture('planning-start');
      for (const [state, { name }] of Object.entries({
        plu: VALMERY,
        'carte-communale': NEIGHBOR_MUNICIPALITIES.accentedName,
        'national-rules': NEIGHBOR_MUNICIPALITIES.samePostcode,
        intercommunal: NEIGHBOR_MUNICIPALITIES.longName,
      })) {
        await app.press(app.t('common.back'));
        await chooseMunicipality(app, name);
        await app.capture(`planning-${state}`);
      }
      await app.fill(app.t('planningDocuments.filter'), 'bruit 12');
      await app.capture('planning-filtered');
      await app.fill(app.t('planningDocuments.filter'), 'piscine');
      await app.capture('planning-no-match');
      await app.press('PSMV', 'radio');
      await app.capture('planning-not-enforceable');
      await app.press(app.t('common.back'));
      await app.openMenuEntry(app.t('planningDocuments.title'));
      await app.capture('planning-recent');
    },
  },
  {
    name: 'planning-failures',
    scenario: 'timeout',
    async run(app) {
      await chooseMunicipality(app, VALMERY.name);
      await app.capture('planning-timeout');
      await app.setBehaviors({ urbanPlan: 'refusal' });
      await app.press(app.t('common.retry'));
      await app.capture('planning-refusal');
      await app.suspendRequests();
      await app.press(app.t('common.retry'));
      await app.capture('planning-loading');
    },
  },
  {
    name: 'planning-nothing-published',
    scenario: 'empty',
    async run(app) {
      await chooseMunicipality(app, NEIGHBOR_MUNICIPALITIES.longName.name);
      await app.capture('planning-nothing-published');
    },
  },
  {
    name: 'planning-file',
    async run(app) {
      await chooseMunicipality(app, VALMERY.name);
      await app.press('Règlement écrit');
      await app.readOpenPdf();
      await app.capture('planning-file-viewer');
      await app.press(app.t('common.back'));

      await app.setOnline(false);
      await app.press('Règlement graphique, plan');
      await app.capture('planning-file-offline');
      await app.page.route('**/planning/*.pdf', (route) => route.fulfill({ body: '<html>' }));
      await app.setOnline(true);
      await app.waitForText(app.t('planningDocuments.download.notPdf.title'));
      await app.capture('planning-file-not-pdf');

      await stallDownloads(app, { receivedBytes: 4_300_000, totalBytes: 11_200_000 });
      await app.press(app.t('common.retry'));
      await app.capture('planning-file-progress');
      await app.press(app.t('common.cancel'));
      await stallDownloads(app, { receivedBytes: 4_300_000, totalBytes: null });
      await app.press('Règlement graphique, plan');
      await app.capture('planning-file-unknown-size');
      await app.press(app.t('common.cancel'));
      await stallDownloads(app, { receivedBytes: 0, totalBytes: 480_000_000 });
      await app.press('Règlement graphique, plan');
      await app.capture('planning-file-too-large');
    },
  },
];
