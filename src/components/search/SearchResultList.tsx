import { FlashList } from '@shopify/flash-list';
import { type ReactElement, useMemo } from 'react';
import { useStore } from 'zustand';
import type { ProjectSearch } from '../../lib/search/project-search';
import type { TextPosition } from '../../protocol/editor';
import type { FileMatches } from '../../protocol/search';
import { Checkbox } from '../ui/Checkbox';
import { FileCardSegment } from '../ui/FileCardSegment';
import { Tag } from '../ui/Tag';
import { MatchRow } from './MatchRow';

interface SearchResultListProps {
  search: ProjectSearch;
  /** Shows each match before and after its replacement, and lets the user leave files out. */
  isReplacing: boolean;
  onOpenMatch: (path: string, position: TextPosition) => void;
}

/** The rows of one file join into a card under that file's path. */
export function SearchResultList({ search, isReplacing, onOpenMatch }: SearchResultListProps): ReactElement {
  const { files, excludedPaths } = useStore(search.store);
  const rows = useMemo(
    () => files.flatMap((file) => file.matches.map((match) => ({ file, match }))),
    [files],
  );

  const renderControls = ({ path, matches }: FileMatches, isIncluded: boolean): ReactElement => (
    <>
      <Tag label={String(matches.length)} />
      {isReplacing && (
        <Checkbox
          accessibilityLabel={`Replace in ${path}`}
          isChecked={isIncluded}
          onChange={() => search.toggleExclusion(path)}
        />
      )}
    </>
  );

  return (
    <FlashList
      data={rows}
      maintainVisibleContentPosition={{ disabled: true }}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      renderItem={({ item: { file, match } }) => {
        const isIncluded = !excludedPaths.includes(file.path);
        return (
          <FileCardSegment
            title={file.path}
            headerControls={renderControls(file, isIncluded)}
            isFirst={match === file.matches[0]}
            isLast={match === file.matches.at(-1)}
          >
            <MatchRow
              path={file.path}
              match={match}
              showsReplacement={isReplacing && isIncluded}
              onPress={() => onOpenMatch(file.path, match.start)}
            />
          </FileCardSegment>
        );
      }}
    />
  );
}
