// Builds the preview as static files in dev/dist/, for the end-to-end tests and the benchmarks.
import { buildAssets } from '../scripts/assets/build-assets';
import { runExpo } from '../scripts/run-expo';

void buildAssets().then(() => runExpo(__dirname, ['export', '--platform', 'web', '--no-minify']));
