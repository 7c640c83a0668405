export { IniOverridesScreen as default } from '../src/components/runtimes/IniOverridesScreen';
