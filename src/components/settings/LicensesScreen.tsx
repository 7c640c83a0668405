import { FlashList } from '@shopify/flash-list';
import { type ReactElement, useCallback, useState } from 'react';
import { StyleSheet } from 'react-native';
import { readLicenses } from '../../lib/licenses/read-licenses';
import type { PackageLicense } from '../../protocol/assets';
import { usePlatform } from '../app/app-context';
import { DetailHeader } from '../app/DetailHeader';
import { AsyncContent } from '../ui/AsyncContent';
import { Divider } from '../ui/Divider';
import { ListRow } from '../ui/ListRow';
import { Sheet } from '../ui/Sheet';
import { SheetBody } from '../ui/SheetBody';
import { Text } from '../ui/Text';

export function LicensesScreen(): ReactElement {
  const { assets } = usePlatform();
  const loadLicenses = useCallback(() => readLicenses(assets), [assets]);
  const [selectedPackage, setSelectedPackage] = useState<PackageLicense>();

  const introduction = (
    <Text variant="secondary" color="textSecondary" style={styles.introduction}>
      This product includes PHP software, freely available from php.net. Its build comes from the WordPress
      Playground project’s @php-wasm packages, which are licensed under GPL-2.0-or-later.
    </Text>
  );
  return (
    <>
      <DetailHeader title="Open-source licences" subtitle="What Howdah is built on" />
      <AsyncContent loadValue={loadLicenses} errorTitle="The licences could not be read">
        {(packages) => (
          <FlashList
            data={packages}
            keyExtractor={({ name, version }) => `${name}@${version}`}
            contentContainerStyle={styles.list}
            ListHeaderComponent={introduction}
            ItemSeparatorComponent={Divider}
            renderItem={({ item }) => (
              <ListRow
                title={item.name}
                detail={`${item.version} · ${item.license}`}
                hasChevron
                onPress={() => setSelectedPackage(item)}
              />
            )}
          />
        )}
      </AsyncContent>
      {selectedPackage && (
        <Sheet title={selectedPackage.name} height="75%" onClose={() => setSelectedPackage(undefined)}>
          <SheetBody>
            <Text variant="secondary" color="textSecondary" selectable>
              {selectedPackage.text ||
                `Licensed under ${selectedPackage.license}. The package ships no licence text.`}
            </Text>
          </SheetBody>
        </Sheet>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  list: { padding: 4 },
  introduction: { padding: 12 },
});
