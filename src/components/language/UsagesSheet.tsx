import { useBottomSheetScrollableCreator } from '@gorhom/bottom-sheet';
import { type ReactElement, useCallback } from 'react';
import type { Usage } from '../../protocol/language';
import { AsyncContent } from '../ui/AsyncContent';
import { EmptyState } from '../ui/EmptyState';
import { Sheet } from '../ui/Sheet';
import { IndexProgressBar } from './IndexProgressBar';
import type { LanguageSheetProps } from './sheet-props';
import { UsageList } from './UsageList';

export function UsagesSheet({ workspace, caret, onClose }: LanguageSheetProps): ReactElement {
  const { intelligence } = workspace;
  const renderScrollComponent = useBottomSheetScrollableCreator();
  const findUsages = useCallback(() => intelligence.findUsages(caret), [intelligence, caret]);
  const openUsage = (usage: Usage): void => {
    onClose();
    void intelligence.jumps.jumpTo(usage);
  };

  return (
    <Sheet title="Usages" height="65%" onClose={onClose}>
      <IndexProgressBar workspace={workspace} />
      <AsyncContent loadValue={findUsages} errorTitle="The search failed">
        {(usages) =>
          usages.length > 0 ? (
            <UsageList
              usages={usages}
              noun="usage"
              onSelect={openUsage}
              renderScrollComponent={renderScrollComponent}
            />
          ) : (
            <EmptyState
              icon="list"
              color="textSecondary"
              title="No usages"
              message="Nothing in your code uses this name. Packages in vendor/ are not searched."
            />
          )
        }
      </AsyncContent>
    </Sheet>
  );
}
