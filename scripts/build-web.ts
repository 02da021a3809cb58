import { parseApp } from './web/apps';
import { buildForWeb } from './web/build';

const names = process.argv.slice(2);
for (const app of (names.length > 0 ? names : ['mobile']).map(parseApp)) {
  buildForWeb(app);
  console.log(`Built apps/${app}/dist`);
}
