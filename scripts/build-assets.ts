// Usage: build-assets.ts [--phone]
import { buildAssets } from './assets/build-assets';

void buildAssets(process.argv.includes('--phone') ? 'fail' : 'warn');
