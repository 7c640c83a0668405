import { createStore } from 'zustand/vanilla';
import type { PromptService } from '../feedback/prompt-service';
import type { CommandRun, CommandRunner } from '../workspace/command-runner';
import { type ComposerFailure, diagnoseFailure } from './composer-failure';
import { VALIDATE_ARGUMENTS } from './manifest-check';
import type { ManifestWatcher } from './manifest-watcher';
import { getRequireArguments, type PackageValues } from './package-form';

interface ComposerRequest {
  composerArguments: string[];
  /** A plugin to trust without asking. */
  trustedPluginName?: string;
  /** A script may ask questions, which the user answers in the Terminal, and its failure is not Composer's. */
  isScript?: boolean;
}

export interface ComposerState {
  /** Covers the questions and retries of one action, as well as its commands. */
  isBusy: boolean;
  run?: CommandRun;
  failure?: ComposerFailure;
}

/** The actions of the Composer screen. One runs at a time, and each resolves to whether it succeeded. */
export class ComposerService {
  readonly store = createStore<ComposerState>(() => ({ isBusy: false }));
  private lastRequest: ComposerRequest = { composerArguments: [] };

  constructor(
    readonly manifest: ManifestWatcher,
    private readonly runner: CommandRunner,
    private readonly prompts: PromptService,
  ) {}

  installPackages(): Promise<boolean> {
    return this.runAction({ composerArguments: ['install'] });
  }

  updatePackages(): Promise<boolean> {
    return this.runAction({ composerArguments: ['update'] });
  }

  async validateManifest(): Promise<boolean> {
    const isValid = await this.runAction({ composerArguments: VALIDATE_ARGUMENTS });
    await this.manifest.checkManifest();
    return isValid;
  }

  requirePackage(values: PackageValues): Promise<boolean> {
    return this.runAction({ composerArguments: getRequireArguments(values) });
  }

  /** The locked packages change only where the tool needs another version of one, as Pest may of PHPUnit. */
  requireTool(name: string, trustedPluginName?: string): Promise<boolean> {
    const composerArguments = ['require', '--dev', name, '--with-all-dependencies', '--minimal-changes'];
    return this.runAction({ composerArguments, trustedPluginName });
  }

  async removePackage({ name, isDev }: Pick<PackageValues, 'name' | 'isDev'>): Promise<boolean> {
    const answer = await this.prompts.askUser({
      title: `Remove ${name}?`,
      message: 'It leaves composer.json and vendor/, along with the packages that only it needs.',
      choices: [{ answer: 'remove', label: 'Remove package', variant: 'destructive' }],
    });
    return (
      answer !== undefined &&
      this.runAction({ composerArguments: ['remove', ...(isDev ? ['--dev'] : []), name] })
    );
  }

  runScript(name: string): Promise<boolean> {
    const separator = name.startsWith('-') ? ['--'] : [];
    return this.runAction({ composerArguments: ['run', ...separator, name], isScript: true });
  }

  /** Repeats the last action, as if the project's PHP had `assumedExtensionNames`. */
  retryAction(assumedExtensionNames: string[] = []): Promise<boolean> {
    const options = assumedExtensionNames.map((name) => `--ignore-platform-req=ext-${name}`);
    return this.runAction({
      ...this.lastRequest,
      composerArguments: [...this.lastRequest.composerArguments, ...options],
    });
  }

  dismissRun(): void {
    this.store.setState({ run: undefined, failure: undefined });
  }

  private async runAction(request: ComposerRequest): Promise<boolean> {
    if (this.store.getState().isBusy) return false;
    this.store.setState({ isBusy: true });
    try {
      if (!(await this.runner.prepareRun())) return false;
      this.lastRequest = request;
      let isSuccessful = await this.runComposer(request);
      while (!isSuccessful && (await this.trustBlockedPlugin(request)))
        isSuccessful = await this.runComposer(request);
      return isSuccessful;
    } finally {
      this.store.setState({ isBusy: false });
    }
  }

  private async runComposer({ composerArguments, isScript }: ComposerRequest): Promise<boolean> {
    this.store.setState({ failure: undefined });
    const { session, capturedText } = await this.runner.runCommand(
      ['composer', ...composerArguments],
      'composer',
      {
        env: isScript ? {} : { COMPOSER_NO_INTERACTION: '1' },
        capturedStream: 'stderr',
        onChange: (run) => this.store.setState({ run }),
      },
    );
    if (session.state === 'failed' && !isScript) {
      this.store.setState({
        failure: diagnoseFailure(capturedText, session.error),
      });
    }
    return session.state === 'exited';
  }

  /** Returns true when the last command failed over a plugin that is now trusted. */
  private async trustBlockedPlugin({ trustedPluginName }: ComposerRequest): Promise<boolean> {
    const { failure } = this.store.getState();
    if (failure?.type !== 'blockedPlugin') return false;
    const { pluginName } = failure;
    if (pluginName !== trustedPluginName) {
      const answer = await this.prompts.askUser({
        title: `Trust ${pluginName}?`,
        message:
          'It is a Composer plugin. Its code will run with every Composer command, and can change this project’s files.',
        choices: [{ answer: 'trust', label: 'Trust and continue', variant: 'primary' }],
      });
      if (answer === undefined) return false;
    }
    return this.runComposer({
      composerArguments: ['config', '--no-plugins', `allow-plugins.${pluginName}`, 'true'],
    });
  }
}
