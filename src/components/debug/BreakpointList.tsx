import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import type { Breakpoint } from '../../lib/debug/breakpoint';
import { formatCount } from '../../lib/text/format';
import { getBaseName, getParentPath } from '../../protocol/paths';
import { useServices } from '../app/app-context';
import type { SlotProps } from '../editor/slots/slot-props';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { Checkbox } from '../ui/Checkbox';
import { IconButton } from '../ui/IconButton';
import { ListRow } from '../ui/ListRow';
import { Section } from '../ui/Section';
import { Text } from '../ui/Text';

export function BreakpointList({ workspace }: SlotProps): ReactElement {
  const { prompts } = useServices();
  const { settings } = workspace.debug;
  const { breakpoints } = useStore(settings.store);

  async function confirmRemoval(): Promise<void> {
    const answer = await prompts.askUser({
      title: `Remove ${formatCount(breakpoints.length, 'breakpoint')}?`,
      message: 'Their conditions will be lost too.',
      choices: [{ answer: 'remove', label: 'Remove', variant: 'destructive' }],
    });
    if (answer) settings.removeAllBreakpoints();
  }

  return (
    <Section title={breakpoints.length > 0 ? `Breakpoints · ${breakpoints.length}` : 'Breakpoints'}>
      <Card>
        {breakpoints.map((breakpoint) => (
          <BreakpointRow key={breakpoint.id} workspace={workspace} breakpoint={breakpoint} />
        ))}
        {breakpoints.length === 0 && (
          <View style={styles.empty}>
            <Text variant="rowTitle">No breakpoints</Text>
            <Text variant="secondary" color="textSecondary">
              Tap a line number in the Editor to add one. Without any, a debugged run pauses at its first
              line.
            </Text>
            <Button
              variant="link"
              label="Open Editor"
              onPress={() => router.navigate('/editor')}
              style={styles.link}
            />
          </View>
        )}
      </Card>
      {breakpoints.length > 1 && (
        <Button variant="link" label="Remove all" onPress={() => void confirmRemoval()} style={styles.link} />
      )}
    </Section>
  );
}

function BreakpointRow({
  workspace: { debug, editor },
  breakpoint,
}: SlotProps & { breakpoint: Breakpoint }): ReactElement {
  const { path, line, isEnabled, condition } = breakpoint;
  const location = `${getBaseName(path)}:${line}`;

  function showInEditor(): void {
    void editor.openFile(path, { line, column: 1 }, { shouldFocus: false });
    router.navigate('/editor');
  }

  return (
    <View style={styles.row}>
      <Checkbox
        accessibilityLabel={`Break at ${location}`}
        isChecked={isEnabled}
        onChange={(isChecked) => debug.settings.setBreakpoint(path, line, { isEnabled: isChecked })}
        style={styles.checkbox}
      />
      <View style={styles.location}>
        <ListRow
          title={location}
          detail={condition === '' ? getParentPath(path) : `if ${condition}`}
          onPress={showInEditor}
          action={
            <IconButton
              icon="edit-2"
              accessibilityLabel={`Edit breakpoint ${location}`}
              onPress={() => debug.editBreakpoint({ path, line })}
            />
          }
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  empty: { gap: 2, paddingHorizontal: 12, paddingTop: 12 },
  link: { alignSelf: 'flex-start' },
  row: { flexDirection: 'row' },
  checkbox: { justifyContent: 'flex-end', paddingRight: 6 },
  location: { flex: 1 },
});
