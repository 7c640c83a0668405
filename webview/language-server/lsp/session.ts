import type { ClientCapabilities } from 'vscode-languageserver-protocol';
import { type DocumentParameters, type PositionParameters, toFileUri } from '../../../src/protocol/language';
import type { SourceFile } from '../declarations/source-file';
import { TextPositions } from '../features/text-positions';
import type { Workspace } from '../workspace';

/** One initialised client. It translates between that client's URIs and positions, and paths and offsets. */
export class Session {
  constructor(
    readonly workspace: Workspace,
    /** Without a trailing slash. */
    private readonly rootUri: string,
    readonly capabilities: ClientCapabilities,
  ) {}

  toUri(path: string): string {
    return toFileUri(path, this.rootUri);
  }

  toPath(uri: string): string {
    const rootPrefix = `${decodeURIComponent(this.rootUri)}/`;
    const decodedUri = decodeURIComponent(uri);
    if (!`${decodedUri}/`.startsWith(rootPrefix))
      throw new Error(`${uri} is outside rootUri ${this.rootUri}`);
    return decodedUri.slice(rootPrefix.length);
  }

  async readDocument({ textDocument }: DocumentParameters): Promise<[path: string, text: string]> {
    const path = this.toPath(textDocument.uri);
    return [path, await this.workspace.readText(path)];
  }

  async readTextAt(parameters: PositionParameters): Promise<[path: string, text: string, offset: number]> {
    const [path, text] = await this.readDocument(parameters);
    return [path, text, new TextPositions(text).toOffset(parameters.position)];
  }

  /** Calls `feature` with the parsed document and the offset of `parameters`. */
  async runAt<Result>(
    parameters: PositionParameters,
    feature: (workspace: Workspace, file: SourceFile, offset: number) => Promise<Result>,
  ): Promise<Result> {
    const [path, text, offset] = await this.readTextAt(parameters);
    return feature(this.workspace, this.workspace.parseFile(path, text), offset);
  }
}
