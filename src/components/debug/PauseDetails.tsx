import type { ReactElement } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';
import { Divider } from '../ui/Divider';
import { Segments } from '../ui/Segments';
import type { PauseProps } from './pause-props';
import { StackList } from './StackList';
import { StringSheet } from './StringSheet';
import { VariableRowView } from './VariableRowView';
import { WatchList } from './WatchList';

export type DetailTab = 'Variables' | 'Stack' | 'Watch';

interface PauseDetailsProps extends PauseProps {
  tabs: DetailTab[];
  selectedTab: DetailTab;
  onSelectTab: (tab: DetailTab) => void;
}

export function PauseDetails({
  tabs,
  selectedTab,
  onSelectTab,
  ...pauseProps
}: PauseDetailsProps): ReactElement {
  const { session, pause } = pauseProps;
  const tab = tabs.includes(selectedTab) ? selectedTab : 'Variables';
  return (
    <View style={styles.details}>
      <Segments
        accessibilityLabel="Debugger views"
        options={tabs.map((label) => ({ value: label, label }))}
        value={tab}
        onChange={onSelectTab}
      />
      <Divider />
      {tab === 'Variables' && (
        <FlatList
          data={pause.variableRows}
          renderItem={({ item }) => <VariableRowView row={item} session={session} />}
        />
      )}
      {tab === 'Stack' && <StackList {...pauseProps} />}
      {tab === 'Watch' && <WatchList {...pauseProps} />}
      {pause.openedString && (
        <StringSheet property={pause.openedString} onClose={() => void session.closeString()} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({ details: { flex: 1 } });
