import type { ReactElement } from 'react';
import { useStore } from 'zustand';
import type { InputLine } from '../../lib/terminal/input-line';
import type { NavigationKey } from '../../lib/terminal/terminal-keys';
import { useServices } from '../app/app-context';
import type { IconName } from '../ui/Icon';
import { Key, KeyStrip } from './KeyStrip';

const ARROW_KEYS: { key: NavigationKey; label: string; icon: IconName }[] = [
  { key: 'ArrowUp', label: 'Up', icon: 'arrow-up' },
  { key: 'ArrowDown', label: 'Down', icon: 'arrow-down' },
  { key: 'ArrowLeft', label: 'Left', icon: 'arrow-left' },
  { key: 'ArrowRight', label: 'Right', icon: 'arrow-right' },
];
const SYMBOLS = [...'-|/.$>&*"\'=_;:~'];
const CONTROL_ACTIONS = {
  C: 'stop',
  D: 'end input',
  L: 'clear',
  U: 'delete line',
  W: 'delete word',
  A: 'start',
  E: 'end',
};

/** The keys that a phone's keyboard lacks or hides. Ctrl shows its combinations, and also applies to a typed letter. */
export function TerminalKeyRow({ inputLine }: { inputLine: InputLine }): ReactElement {
  const { toasts } = useServices();
  const isControlArmed = useStore(inputLine.store, (state) => state.isControlArmed);
  const pressKey = (key: NavigationKey): void => void inputLine.pressKey(key).catch(toasts.showError);

  return (
    <KeyStrip accessibilityLabel="Terminal keys">
      <Key label="Tab" onPress={() => pressKey('Tab')} />
      <Key label="Ctrl" isExpanded={isControlArmed} onPress={() => inputLine.toggleControl()} />
      {isControlArmed ? (
        Object.entries(CONTROL_ACTIONS).map(([letter, action]) => (
          <Key
            key={letter}
            label={`^${letter} ${action}`}
            accessibilityLabel={`Ctrl-${letter}: ${action}`}
            onPress={() => inputLine.pressControlKey(letter)}
          />
        ))
      ) : (
        <>
          {ARROW_KEYS.map(({ key, label, icon }) => (
            <Key key={key} label={label} icon={icon} onPress={() => pressKey(key)} />
          ))}
          {SYMBOLS.map((symbol) => (
            <Key key={symbol} label={symbol} onPress={() => inputLine.insertText(symbol)} />
          ))}
        </>
      )}
    </KeyStrip>
  );
}
