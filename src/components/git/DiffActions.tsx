import { router } from 'expo-router';
import { type ReactElement, useState } from 'react';
import type { GitActions } from '../../lib/git/git-actions';
import type { ChangedFile } from '../../protocol/git';
import { MAX_CONTENT_WIDTH, SCREEN_PADDING } from '../../theme';
import { Bar } from '../ui/Bar';
import { Button } from '../ui/Button';
import { createStylesHook } from '../ui/theme-context';

interface DiffActionsProps {
  actions: GitActions;
  file: ChangedFile;
  isStaged: boolean;
}

/** The buttons for the whole file. Each returns to the list when it is done. */
export function DiffActions({ actions, file, isStaged }: DiffActionsProps): ReactElement {
  const styles = useStyles();
  const [isDisabled, setIsDisabled] = useState(false);
  const leaveAfter = (operation: Promise<boolean>): void => {
    setIsDisabled(true);
    void operation.then((isDone) => (isDone ? router.back() : setIsDisabled(false)));
  };
  const sharedProps = { isDisabled, style: styles.button };
  return (
    <Bar style={styles.row}>
      {isStaged ? (
        <Button {...sharedProps} label="Unstage file" onPress={() => leaveAfter(actions.unstageFile(file))} />
      ) : (
        <>
          <Button
            {...sharedProps}
            label="Discard"
            variant="destructive"
            onPress={() => leaveAfter(actions.discardFile(file))}
          />
          <Button
            {...sharedProps}
            label="Stage file"
            variant="primary"
            onPress={() => leaveAfter(actions.stageFile(file))}
          />
        </>
      )}
    </Bar>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  row: {
    flexDirection: 'row',
    justifyContent: 'center',
    gap: 8,
    paddingHorizontal: SCREEN_PADDING,
    paddingVertical: 12,
    borderTopWidth: 1,
    borderTopColor: colors.border,
  },
  button: { flex: 1, maxWidth: MAX_CONTENT_WIDTH },
}));
