import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '../ui/Button';
import { ButtonRow } from '../ui/ButtonRow';
import { ImportButton } from './ImportButton';

/** The ways to start a project, two to a row. */
export function ProjectSourceButtons({ hasPrimaryButton }: { hasPrimaryButton?: boolean }): ReactElement {
  return (
    <View style={styles.grid}>
      <ButtonRow>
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
      </ButtonRow>
      <ButtonRow>
        <ImportButton source="folder" label="Import folder" icon="folder-plus" style={styles.button} />
        <ImportButton source="zip" label="Import ZIP" icon="archive" style={styles.button} />
      </ButtonRow>
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { gap: 8 },
  button: { paddingHorizontal: 8 },
});
