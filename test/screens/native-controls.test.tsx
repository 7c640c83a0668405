import { fireEvent, render, screen } from '@testing-library/react-native';
import { Image, Modal, Platform } from 'react-native';
import { ImageViewer } from '../../src/components/editor/ImageViewer';
import { Dialog } from '../../src/components/ui/Dialog';
import { TextInput } from '../../src/components/ui/TextInput';

test('two dialogs are shown at once, without the Modal that iOS presents only once', async () => {
  const dialogs = ['First', 'Second'].map((title) => <Dialog key={title} title={title} buttons={[]} />);

  render(<>{dialogs}</>);

  expect(await screen.findByText('Second')).toBeVisible();
  expect(screen.UNSAFE_queryAllByType(Modal)).toHaveLength(Platform.OS === 'ios' ? 0 : 2);
});

test('only on iOS, which substitutes it for two hyphens, is a typed dash changed back', () => {
  const onChangeText = jest.fn();
  render(<TextInput aria-label="Command" value="ls -" onChangeText={onChangeText} />);

  fireEvent.changeText(screen.getByLabelText('Command'), 'ls —');

  expect(onChangeText).toHaveBeenCalledWith(Platform.OS === 'ios' ? 'ls --' : 'ls —');
});

test('an image is shown with its size, which Android cannot get from a data URI', () => {
  jest.spyOn(Image, 'getSize').mockImplementation((_, onSize) => Platform.OS === 'ios' && onSize(640, 480));
  render(<ImageViewer path="logo.png" data="AAAA" />);

  fireEvent(screen.getByLabelText('logo.png'), 'load', {
    nativeEvent: { source: { width: 640, height: 480 } },
  });

  expect(screen.getByText(/^640 × 480/)).toBeVisible();
});
