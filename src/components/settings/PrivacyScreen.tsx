import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { DetailHeader } from '../app/DetailHeader';
import { Card } from '../ui/Card';
import { Icon, type IconName } from '../ui/Icon';
import { ScrollBody } from '../ui/ScrollBody';
import { Text } from '../ui/Text';

const STATEMENTS: { icon: IconName; title: string; text: string }[] = [
  {
    icon: 'eye-off',
    title: 'Howdah collects nothing',
    text: 'It has no account, no analytics and no crash reports, and it shares nothing.',
  },
  {
    icon: 'smartphone',
    title: 'Your code stays here',
    text: 'Projects are kept in the app’s private storage, and PHP runs on this device. A script can reach only the files of its own project.',
  },
  {
    icon: 'wifi-off',
    title: 'You choose every connection',
    text: 'Editing and running work offline. Howdah contacts a server only when you or your code ask it to.',
  },
  {
    icon: 'cloud',
    title: 'Backups',
    text: 'On iPhone and iPad, your device’s iCloud backup includes your projects unless you turn it off for Howdah. On Android they are left out of backups.',
  },
];

export function PrivacyScreen(): ReactElement {
  return (
    <>
      <DetailHeader title="Privacy" subtitle="Nothing is collected" />
      <ScrollBody>
        <Card>
          {STATEMENTS.map(({ icon, title, text }) => (
            <View key={title} style={styles.statement}>
              <Icon name={icon} color="accentText" />
              <View style={styles.texts}>
                <Text variant="strong" role="heading">
                  {title}
                </Text>
                <Text color="textSecondary">{text}</Text>
              </View>
            </View>
          ))}
        </Card>
      </ScrollBody>
    </>
  );
}

const styles = StyleSheet.create({
  statement: { flexDirection: 'row', gap: 12, padding: 16 },
  texts: { flex: 1, gap: 4 },
});
