import path from 'node:path';

/** Each app's place on the one origin. Sharing an origin lets the watch and the phone talk. */
export const basePaths = { mobile: '/', tv: '/tv/', watch: '/watch/' };

export type App = keyof typeof basePaths;

export const apps = Object.keys(basePaths) as App[];
export const appFolder = (app: App) => path.join(__dirname, '../../apps', app);
export const buildFolder = (app: App) => path.join(appFolder(app), 'dist');

export function parseApp(name: string): App {
  const app = apps.find((known) => known === name);
  if (!app) throw new Error(`There is no app "${name}". Choose from: ${apps.join(', ')}.`);
  return app;
}
