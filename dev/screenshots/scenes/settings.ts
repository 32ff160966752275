import type { Scene } from '../scene';

export const scenes: Scene[] = [
  {
    name: 'settings',
    async run(app) {
      await app.press(app.t('settings.title'));
      await app.capture('settings');
      await app.press(app.t('settings.cache.clear'));
      await app.capture('settings-clear-cache');
      await app.press(app.t('common.cancel'));
      await app.capture('settings-end');
      await app.press(app.t('about.title'));
      await app.capture('about');
      await app.page.getByText(app.t('about.disclaimer')).scrollIntoViewIfNeeded();
      await app.capture('about-end');
    },
  },
  {
    name: 'settings-help',
    settings: { showHelp: true },
    async run(app) {
      const controlNames = {
        menu: app.t('menu.open'),
        search: app.t('map.searchPlaceholder'),
        settings: app.t('settings.title'),
        layers: app.t('map.layers'),
        draw: app.t('drawing.start'),
        locate: app.t('map.locate'),
      };
      for (const [topic, controlName] of Object.entries(controlNames)) {
        await app.press(controlName);
        await app.capture(`help-${topic}`);
        await app.restart();
      }
    },
  },
];
