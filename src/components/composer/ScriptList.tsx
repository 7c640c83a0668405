import type { ReactElement } from 'react';
import type { ComposerScript } from '../../lib/composer/composer-project';
import { useServices } from '../app/app-context';
import { useToolWorkspace } from '../tools/use-tool-workspace';
import { Card } from '../ui/Card';
import { IconButton } from '../ui/IconButton';
import { ListRow } from '../ui/ListRow';
import { Section } from '../ui/Section';

interface ScriptListProps {
  scripts: ComposerScript[];
  isDisabled: boolean;
}

export function ScriptList({ scripts, isDisabled }: ScriptListProps): ReactElement {
  const { toasts } = useServices();
  const { composer } = useToolWorkspace();
  return (
    <Section title="Scripts">
      <Card>
        {scripts.map(({ name, summary }) => (
          <ListRow
            key={name}
            title={name}
            detail={summary}
            action={
              <IconButton
                icon="play"
                color="accentText"
                accessibilityLabel={`Run script ${name}`}
                isDisabled={isDisabled}
                onPress={() => void composer.runScript(name).catch(toasts.showError)}
              />
            }
          />
        ))}
      </Card>
    </Section>
  );
}
