import { type ReactElement, useState } from 'react';
import { useStore } from 'zustand';
import { useServices } from '../app/app-context';
import { IconTile } from '../ui/IconTile';
import { ListRow } from '../ui/ListRow';
import { useBreakpoint } from '../ui/use-breakpoint';
import { AuthorDialog } from './AuthorDialog';

export function AuthorSettingsRow(): ReactElement {
  const { name, email } = useStore(useServices().gitHost.author.store);
  const [isEditing, setIsEditing] = useState(false);
  const isTablet = useBreakpoint('tablet');
  return (
    <>
      <ListRow
        title="Git author"
        detail={name && email ? `${name} <${email}>` : 'Asked at your first commit'}
        leading={<IconTile icon="user" color="keyword" />}
        hasChevron={!isTablet}
        onPress={() => setIsEditing(true)}
      />
      {isEditing && <AuthorDialog onClose={() => setIsEditing(false)} />}
    </>
  );
}
