import { buildAssets } from './assets/build-assets';

void buildAssets();
