import { basePaths, parseApp } from './web/apps';
import { buildForWeb } from './web/build';
import { serveBuilds } from './web/serve';

// A browser keeps the log under the address, so the port must be the same on every start.
const port = Number(process.env.PORT ?? 4173);
const app = parseApp(process.argv[2] ?? 'mobile');

// The TV and the watch get their plan from the phone app.
for (const needed of new Set(['mobile', app] as const)) {
  console.log(`Building the ${needed} app for the browser…`);
  buildForWeb(needed);
}

serveBuilds(port).then(
  ({ origin }) => console.log(`Open ${origin}${basePaths[app]}`),
  (error: Error) => {
    console.error(`Could not serve on port ${port}: ${error.message}. Set PORT to use another.`);
    process.exitCode = 1;
  },
);
