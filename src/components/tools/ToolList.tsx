import type { ReactElement } from 'react';
import { DetailLinkRow } from '../app/DetailLinkRow';
import { ComposerToolRow } from '../composer/ComposerToolRow';
import { DatabasesToolRow } from '../databases/DatabasesToolRow';
import { DebugToolRow } from '../debug/DebugToolRow';
import { GitToolRow } from '../git/GitToolRow';
import { ProblemsToolRow } from '../problems/ProblemsToolRow';
import { QualityToolRow } from '../quality/QualityToolRow';
import { ServerToolCard } from '../server/ServerToolCard';
import { ActiveSessions } from '../sessions/ActiveSessions';
import { Card } from '../ui/Card';
import { Header } from '../ui/Header';
import { ScrollBody } from '../ui/ScrollBody';
import { useToolWorkspace } from './use-tool-workspace';

/** The Tools home. Each tool has one row, which shows its state. */
export function ToolList(): ReactElement {
  const { project } = useToolWorkspace();
  return (
    <>
      <Header title="Tools" subtitle={`${project.name} · PHP ${project.runtimeVersion}`} />
      <ScrollBody>
        <ServerToolCard />
        <Card>
          <GitToolRow />
          <ProblemsToolRow />
          <ComposerToolRow />
          <QualityToolRow />
          <DebugToolRow />
          <DatabasesToolRow />
          <DetailLinkRow
            href="/tools/php"
            icon="cpu"
            color="accentText"
            title="PHP"
            detail="Version, intl, php.ini"
          />
        </Card>
        <ActiveSessions />
      </ScrollBody>
    </>
  );
}
