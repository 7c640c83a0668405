import type { ReactElement } from 'react';
import { usePlatform } from '../app/app-context';
import { DetailLinkRow } from '../app/DetailLinkRow';
import { CredentialsSettingsRow } from '../credentials/CredentialsSettingsRow';
import { RuntimesSettingsRow } from '../runtimes/RuntimesSettingsRow';
import { AuthorSettingsRow } from '../git/AuthorSettingsRow';
import { Card } from '../ui/Card';
import { Header } from '../ui/Header';
import { ListRow } from '../ui/ListRow';
import { ScrollBody } from '../ui/ScrollBody';
import { Section } from '../ui/Section';
import { useBreakpoint } from '../ui/use-breakpoint';
import { AppearanceSettings } from './AppearanceSettings';
import { AppMark } from './AppMark';

export function SettingsList(): ReactElement {
  const { appVersion } = usePlatform();
  const isTablet = useBreakpoint('tablet');
  return (
    <>
      <Header title="Settings" subtitle="Stored on this device" />
      <ScrollBody>
        {isTablet ? (
          <Card>
            <DetailLinkRow
              href="/settings/index"
              isDefault
              icon="type"
              color="accentText"
              title="Appearance"
              detail="Theme and code"
            />
          </Card>
        ) : (
          <AppearanceSettings />
        )}
        <Section title="On this device">
          <Card>
            <RuntimesSettingsRow />
            <CredentialsSettingsRow />
            <AuthorSettingsRow />
            <DetailLinkRow
              href="/settings/storage"
              icon="hard-drive"
              color="type"
              title="Storage"
              detail="Space and caches"
            />
          </Card>
        </Section>
        <Section title="About">
          <Card>
            <ListRow title="Howdah" detail={`Version ${appVersion}`} leading={<AppMark />} />
            <DetailLinkRow
              href="/settings/privacy"
              icon="shield"
              color="success"
              title="Privacy"
              detail="Nothing is collected"
            />
            <DetailLinkRow
              href="/settings/licenses"
              icon="book-open"
              color="info"
              title="Open-source licences"
              detail="What Howdah is built on"
            />
          </Card>
        </Section>
      </ScrollBody>
    </>
  );
}
