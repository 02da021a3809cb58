import { buildForWeb } from '../../scripts/web/build';

/** SKIP_BUILD=1 tests the builds that are already there. */
export default function build() {
  if (!process.env.SKIP_BUILD) buildForWeb('mobile');
}
