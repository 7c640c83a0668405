import { Children, Fragment, isValidElement, type ReactElement, type ReactNode } from 'react';
import { type StyleProp, View, type ViewStyle } from 'react-native';
import { RADIUS } from '../../theme';
import { Divider } from './Divider';
import { createStylesHook } from './theme-context';

interface CardProps {
  children: ReactNode;
  /** For a card that lies on a surface, such as inside a sheet or another card. */
  isInset?: boolean;
  style?: StyleProp<ViewStyle>;
}

/** A bordered surface with a hairline between its children. */
export function Card({ children, isInset, style }: CardProps): ReactElement {
  const styles = useStyles();
  return (
    <View style={[styles.card, isInset && styles.inset, style]}>
      {Children.toArray(children).map((child, index) => (
        <Fragment key={isValidElement(child) ? child.key : index}>
          {index > 0 && <Divider />}
          {child}
        </Fragment>
      ))}
    </View>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  card: {
    overflow: 'hidden',
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: RADIUS,
    backgroundColor: colors.surface,
  },
  inset: { backgroundColor: colors.background },
}));
