export interface SamplePackage {
  manifest: { name: string; version: string; [key: string]: unknown };
  files: Record<string, string>;
}

function createGreeter(version: string): SamplePackage {
  return {
    manifest: {
      name: 'acme/greeter',
      version,
      autoload: { 'psr-4': { 'Acme\\': 'src/' } },
      bin: ['bin/greet'],
    },
    files: {
      'src/Greeter.php': `<?php namespace Acme; class Greeter { const GREETING = 'Hello from ${version}'; }`,
      'bin/greet':
        '#!/usr/bin/env php\n<?php require $_composer_autoload_path; echo Acme\\Greeter::GREETING;',
    },
  };
}

const PLUGIN: SamplePackage = {
  manifest: {
    name: 'acme/plugin',
    version: '1.0.0',
    type: 'composer-plugin',
    require: { 'composer-plugin-api': '^2.0' },
    autoload: { classmap: ['AcmePlugin.php'] },
    extra: { class: 'AcmePlugin' },
  },
  files: {
    'AcmePlugin.php': `<?php
use Composer\\{Composer, IO\\IOInterface, Plugin\\PluginInterface};

class AcmePlugin implements PluginInterface
{
    public function activate(Composer $composer, IOInterface $io) { $io->write('The Acme plugin is active'); }
    public function deactivate(Composer $composer, IOInterface $io) {}
    public function uninstall(Composer $composer, IOInterface $io) {}
}`,
  },
};

const PACKAGE_THAT_NEEDS_INTL: SamplePackage = {
  manifest: { name: 'acme/locales', version: '1.0.0', require: { 'ext-intl': '*' } },
  files: {},
};

export const SAMPLE_PACKAGES = [
  createGreeter('1.0.0'),
  createGreeter('2.0.0'),
  PLUGIN,
  PACKAGE_THAT_NEEDS_INTL,
];
