import { type ReactElement, useCallback } from 'react';
import { StyleSheet } from 'react-native';
import type { QuickFix, SymbolDescription } from '../../protocol/language';
import { getBaseName } from '../../protocol/paths';
import { useServices } from '../app/app-context';
import { AsyncContent } from '../ui/AsyncContent';
import { Card } from '../ui/Card';
import { EmptyState } from '../ui/EmptyState';
import { useIsLargeText } from '../ui/font-scale';
import { Icon, type IconName } from '../ui/Icon';
import { ListRow } from '../ui/ListRow';
import { Section } from '../ui/Section';
import { Sheet } from '../ui/Sheet';
import { SheetBody } from '../ui/SheetBody';
import { Text } from '../ui/Text';
import { useAsyncValue } from '../ui/use-async-value';
import { openRenameScreen } from './language-actions';
import type { LanguageSheetProps } from './sheet-props';
import { SymbolDocumentation, SymbolSignature } from './SymbolDocumentation';

/** Fits a short PHPDoc and the three actions. */
const SHEET_HEIGHT = 460;
const MAX_SHORT_DOC_LENGTH = 160;
const MAX_SHORT_TAG_COUNT = 2;

export function SymbolSheet(props: LanguageSheetProps): ReactElement {
  const { workspace, caret, onClose } = props;
  const { intelligence } = workspace;
  const loadContent = useCallback(
    () =>
      Promise.all([
        intelligence.describeSymbol(caret),
        intelligence.server.sendRequest('howdah/listQuickFixes', caret.parameters),
      ]),
    [intelligence, caret],
  );

  return (
    <Sheet title="Symbol" height={SHEET_HEIGHT} onClose={onClose}>
      <AsyncContent loadValue={loadContent} errorTitle="The code could not be analysed">
        {([symbol, fixes]) =>
          symbol || fixes.length > 0 ? (
            <SheetBody>
              {symbol && <SymbolSignature symbol={symbol} />}
              {symbol && !hasLongDoc(symbol) && <SymbolDocumentation symbol={symbol} />}
              {symbol && <SymbolActions {...props} symbol={symbol} />}
              {fixes.length > 0 && <QuickFixList {...props} fixes={fixes} />}
              {symbol && hasLongDoc(symbol) && <SymbolDocumentation symbol={symbol} />}
            </SheetBody>
          ) : (
            <EmptyState
              icon="info"
              color="textSecondary"
              title="No known symbol here"
              message="Put the caret on a class, function, member or variable. If it is on one, a type or a @var comment helps Howdah find it."
            />
          )
        }
      </AsyncContent>
    </Sheet>
  );
}

/** A long PHPDoc follows the actions, which it would otherwise push out of view. */
function hasLongDoc({ description, tags }: SymbolDescription): boolean {
  const paragraphs = [description, ...tags.map((tag) => tag.description)];
  return tags.length > MAX_SHORT_TAG_COUNT || paragraphs.join('').length > MAX_SHORT_DOC_LENGTH;
}

function SymbolActions({
  workspace: { intelligence },
  caret,
  symbol,
  onClose,
}: LanguageSheetProps & { symbol: SymbolDescription }): ReactElement {
  const { definition } = symbol;
  const isLargeText = useIsLargeText();

  const usages = useAsyncValue(useCallback(() => intelligence.findUsages(caret), [intelligence, caret]));
  const renderAction = (title: string, icon: IconName, hint: string, onPress: () => void): ReactElement => (
    <ListRow
      title={title}
      accessibilityLabel={hint ? `${title}, ${hint}` : title}
      leading={<Icon name={icon} color="textSecondary" />}
      trailing={
        hint !== '' && (
          <Text
            variant="detail"
            color="textSecondary"
            numberOfLines={1}
            ellipsizeMode="head"
            style={!isLargeText && styles.hint}
          >
            {hint}
          </Text>
        )
      }
      onPress={onPress}
    />
  );

  return (
    <Card isInset>
      {definition &&
        renderAction(
          'Go to definition',
          'corner-down-right',
          `${getBaseName(definition.path)}:${definition.range.start.line + 1}`,
          () => {
            onClose();
            void intelligence.jumps.jumpTo(definition);
          },
        )}
      {renderAction(
        'Find usages',
        'list',
        usages.status === 'loaded' ? String(usages.value.length) : '',
        () => intelligence.showSheet('usages'),
      )}
      {definition &&
        renderAction('Rename', 'edit-3', '', () => openRenameScreen(intelligence, caret, symbol))}
    </Card>
  );
}

function QuickFixList({
  workspace,
  caret,
  fixes,
  onClose,
}: LanguageSheetProps & { fixes: QuickFix[] }): ReactElement {
  const { toasts } = useServices();
  const applyFix = (fix: QuickFix): void => {
    onClose();
    try {
      workspace.intelligence.applyQuickFix(caret, fix);
    } catch (error) {
      toasts.showError(error);
    }
  };
  return (
    <Section title="Quick fixes">
      <Card isInset>
        {fixes.map((fix, index) => (
          <ListRow
            key={index}
            title={fix.title}
            detail={fix.detail}
            leading={<Icon name="zap" color="accentText" />}
            onPress={() => applyFix(fix)}
          />
        ))}
      </Card>
    </Section>
  );
}

const styles = StyleSheet.create({ hint: { maxWidth: '42%' } });
