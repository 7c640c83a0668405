export { RootLayout as default } from '../src/components/app/RootLayout';

export const unstable_settings = { anchor: '(tabs)' };
