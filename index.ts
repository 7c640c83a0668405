import { registerRootComponent } from 'expo';
import { createRootComponent } from './src/create-root-component';
import { createNativePlatform } from './src/native/native-platform';

registerRootComponent(createRootComponent(createNativePlatform()));
