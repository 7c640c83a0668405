import type { ReactElement } from 'react';
import { describeBinaryFile } from '../../lib/editor/binary-file-kinds';
import { MAX_VIEWABLE_BYTES, type TabContent } from '../../lib/editor/tab-content';
import { describeError } from '../../lib/errors/describe-error';
import { formatByteCount } from '../../lib/text/format';
import { EmptyState } from '../ui/EmptyState';
import { ErrorState } from '../ui/ErrorState';
import { SkeletonRows } from '../ui/SkeletonRows';
import { ImageViewer } from './ImageViewer';
import type { SlotProps } from './slots/slot-props';

interface NonTextContentProps extends SlotProps {
  path: string;
  content: TabContent;
}

/** What a tab shows in place of code. */
export function NonTextContent({ workspace: { editor }, path, content }: NonTextContentProps): ReactElement {
  const chooseEncoding = (): void => editor.panels.showOverlay('encoding');
  switch (content.status) {
    case 'unloaded':
    case 'loaded':
      return <SkeletonRows accessibilityLabel="Opening the file" />;
    case 'image':
      return <ImageViewer key={path} path={path} data={content.data} />;
    case 'binary':
      return (
        <EmptyState
          icon="package"
          color="textSecondary"
          title={describeBinaryFile(path)}
          message={`${formatByteCount(content.byteCount)}. This file is not text, so it cannot be edited here.`}
          action={{ label: 'Open as text', onPress: chooseEncoding }}
        />
      );
    case 'undecodable':
      return (
        <EmptyState
          icon="type"
          color="warning"
          title={`This file is not valid ${content.encoding}`}
          message="Choose the encoding that it was written in. It will be saved in that encoding too."
          action={{ label: 'Choose encoding', onPress: chooseEncoding }}
        />
      );
    case 'tooLarge':
      return (
        <EmptyState
          icon="hard-drive"
          color="warning"
          title="This file is too large to open"
          message={`It is ${formatByteCount(content.byteCount)}, and the limit is ${formatByteCount(MAX_VIEWABLE_BYTES)}. Read it with head, tail or grep in the Terminal.`}
        />
      );
    case 'symlink': {
      const { linkTarget, targetFilePath } = content;
      return (
        <EmptyState
          icon="link"
          color="info"
          title="Symbolic link"
          message={`It points to “${linkTarget}”.`}
          action={
            targetFilePath === undefined
              ? undefined
              : { label: 'Open that file', onPress: () => void editor.openFile(targetFilePath) }
          }
        />
      );
    }
    case 'missing':
      return (
        <EmptyState
          icon="file-minus"
          color="textSecondary"
          title="This file does not exist"
          message={`“${path}” has been moved or deleted.`}
          action={{ label: 'Close tab', onPress: () => void editor.closeTab(path) }}
        />
      );
    case 'failed':
      return (
        <ErrorState
          title="This file cannot be shown"
          message={describeError(content.error)}
          onRetry={() => void editor.openFile(path)}
        />
      );
  }
}
