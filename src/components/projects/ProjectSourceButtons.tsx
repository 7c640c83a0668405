import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '../ui/Button';
import { ImportButton } from './ImportButton';

/** The ways to start a project, two to a row. */
export function ProjectSourceButtons({ hasPrimaryButton }: { hasPrimaryButton?: boolean }): ReactElement {
  return (
    <View style={styles.grid}>
      <Button
        label="New"
        icon="plus"
        variant={hasPrimaryButton ? 'primary' : 'secondary'}
        onPress={() => router.navigate('/new-project')}
        style={styles.button}
      />
      <Button
        label="Clone"
        icon="git-branch"
        onPress={() => router.navigate('/clone')}
        style={styles.button}
      />
      <ImportButton source="folder" label="Import folder" icon="folder-plus" style={styles.button} />
      <ImportButton source="zip" label="Import ZIP" icon="archive" style={styles.button} />
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: 8 },
  button: { flexBasis: '40%', flexGrow: 1, paddingHorizontal: 8 },
});
