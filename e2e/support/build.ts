import { apps } from '../../scripts/web/apps';
import { buildForWeb } from '../../scripts/web/build';

/** SKIP_BUILD=1 tests the builds that are already there. */
export default function build() {
  if (!process.env.SKIP_BUILD) apps.forEach(buildForWeb);
}
