import type { ReactElement } from 'react';
import { useStore } from 'zustand';
import { formatEndpoint, type KnownHost } from '../../lib/credentials/known-hosts';
import { useServices } from '../app/app-context';
import { Card } from '../ui/Card';
import { IconButton } from '../ui/IconButton';
import { IconTile } from '../ui/IconTile';
import { ListRow } from '../ui/ListRow';
import { Section } from '../ui/Section';
import { Text } from '../ui/Text';

export function KnownHostSection(): ReactElement {
  const { credentials, prompts, toasts } = useServices();
  const { hosts } = useStore(credentials.knownHosts.store);

  const confirmForgetting = async (host: KnownHost): Promise<void> => {
    const answer = await prompts.askUser({
      title: `Forget ${formatEndpoint(host)}?`,
      message: 'You will be asked to check its key again at the next connection.',
      details: [{ label: 'Fingerprint', text: host.fingerprint }],
      choices: [{ answer: 'forget', label: 'Forget', variant: 'destructive' }],
    });
    if (answer) await credentials.knownHosts.forgetHost(host);
  };

  return (
    <Section title="Known hosts">
      {hosts.length === 0 ? (
        <Text variant="secondary" color="textSecondary">
          An SSH server appears here once you have accepted its key.
        </Text>
      ) : (
        <Card>
          {hosts.map((host) => (
            <ListRow
              key={formatEndpoint(host)}
              title={formatEndpoint(host)}
              detail={host.fingerprint}
              leading={<IconTile icon="server" color="success" />}
              action={
                <IconButton
                  icon="trash-2"
                  accessibilityLabel={`Forget ${formatEndpoint(host)}`}
                  onPress={() => void confirmForgetting(host).catch(toasts.showError)}
                />
              }
            />
          ))}
        </Card>
      )}
    </Section>
  );
}
