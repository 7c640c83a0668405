import { router } from 'expo-router';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { MAX_CONTENT_WIDTH, SCREEN_PADDING } from '../../theme';
import type { SlotProps } from '../editor/slots/slot-props';
import { Header } from '../ui/Header';
import { IconButton } from '../ui/IconButton';
import { Screen } from '../ui/Screen';
import { IndexProgressBar } from './IndexProgressBar';

interface QueryScreenProps extends SlotProps {
  title: string;
  subtitle: string;
  input: ReactNode;
  /** The results of what is typed into `input`. */
  children: ReactNode;
}

export function returnToEditor(): void {
  router.dismissTo('/editor');
}

/** A screen over the Editor with one input above a list, both clear of the keyboard. */
export function QueryScreen({ workspace, title, subtitle, input, children }: QueryScreenProps): ReactElement {
  return (
    <KeyboardAvoidingView behavior="padding" style={styles.fill}>
      <Screen isModal>
        <Header
          title={title}
          subtitle={subtitle}
          leading={
            <IconButton icon="x" color="textPrimary" accessibilityLabel="Close" onPress={returnToEditor} />
          }
        />
        <View style={styles.column}>
          <View style={styles.input}>{input}</View>
          <IndexProgressBar workspace={workspace} />
          {children}
        </View>
      </Screen>
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  column: { flex: 1, alignSelf: 'center', width: '100%', maxWidth: MAX_CONTENT_WIDTH },
  input: { padding: SCREEN_PADDING, paddingBottom: 8 },
});
