import { type ReactElement, type Ref, useEffect, useImperativeHandle, useState } from 'react';
import { type StyleProp, View, type ViewStyle } from 'react-native';
import { CodeInputModel } from '../../lib/editor/code-input-model';
import { RADIUS } from '../../theme';
import { useServices } from '../app/app-context';
import { PageHost } from '../app/PageHost';
import { createStylesHook } from '../ui/theme-context';
import { useEditorAppearance } from './use-editor-appearance';

export type CodeInputHandle = Pick<CodeInputModel, 'setValue'>;

interface CodeInputProps {
  /** The input is uncontrolled, because its text crosses the bridge: use this to replace the text. */
  ref?: Ref<CodeInputHandle>;
  /** The file extension that selects the language, such as "sql". */
  language: string;
  accessibilityLabel: string;
  placeholder: string;
  initialValue?: string;
  onChange: (value: string) => void;
  style?: StyleProp<ViewStyle>;
}

/** A small multi-line input with the editor's highlighting. */
export function CodeInput({ ref, onChange, style, ...props }: CodeInputProps): ReactElement {
  const { language, accessibilityLabel, placeholder, initialValue = '' } = props;
  const styles = useStyles();
  const { gateway } = useServices();
  const [model] = useState(() => {
    const content = { path: `input.${language}`, input: { accessibilityLabel, placeholder } };
    const newModel = new CodeInputModel(() => gateway.getPageUrl('editor.html'), content);
    newModel.setValue(initialValue);
    return newModel;
  });
  useEditorAppearance(model.page);
  useImperativeHandle(ref, () => model, [model]);
  useEffect(() => model.store.subscribe(({ value }) => onChange(value)), [model, onChange]);

  return (
    <View style={[styles.frame, style]}>
      <PageHost connection={model.page.connection} accessibilityLabel={accessibilityLabel} />
    </View>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  frame: {
    height: 132,
    overflow: 'hidden',
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: RADIUS,
    backgroundColor: colors.surface,
  },
}));
