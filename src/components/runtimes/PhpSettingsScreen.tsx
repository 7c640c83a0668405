import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useServices } from '../app/app-context';
import { DetailHeader } from '../app/DetailHeader';
import { useToolWorkspace } from '../tools/use-tool-workspace';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { ListRow } from '../ui/ListRow';
import { ScrollBody } from '../ui/ScrollBody';
import { Section } from '../ui/Section';
import { IntlSwitch } from './IntlSwitch';
import { RuntimeFallbackBanner } from './RuntimeFallbackBanner';
import { RuntimePicker } from './RuntimePicker';
import { RuntimeReport } from './RuntimeReport';

/** The open project's runtime, extensions and php.ini. */
export function PhpSettingsScreen(): ReactElement {
  const { projects, toasts } = useServices();
  const { project, spawn } = useToolWorkspace();
  return (
    <>
      <DetailHeader title="PHP" subtitle={`Settings of ${project.name}`} />
      <ScrollBody>
        <RuntimeFallbackBanner project={project} />
        <View>
          <RuntimePicker
            value={project.runtimeVersion}
            onChange={(runtimeVersion) =>
              void projects.updateProject(project.id, { runtimeVersion }).catch(toasts.showError)
            }
          />
          <Button
            label="Get more versions"
            variant="link"
            onPress={() => router.navigate('/settings/runtimes', { withAnchor: true })}
            style={styles.link}
          />
        </View>
        <Section title="Configuration">
          <Card>
            <IntlSwitch project={project} />
            <ListRow
              title="php.ini overrides"
              detail={project.iniOverrides || 'None'}
              hasChevron
              onPress={() => router.navigate('/php-ini')}
            />
          </Card>
        </Section>
        <RuntimeReport key={JSON.stringify(projects.getPhpConfiguration(project))} spawn={spawn} />
      </ScrollBody>
    </>
  );
}

const styles = StyleSheet.create({ link: { alignSelf: 'flex-start', marginBottom: -8 } });
