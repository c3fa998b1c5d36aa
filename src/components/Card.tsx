import { Children, Fragment, isValidElement, type ReactNode } from 'react';
import { View, type ViewProps } from 'react-native';
import { createStyles } from '../theme/ThemeContext';
import { RADIUS, SPACING } from '../theme/tokens';

const ROW_INSET = 14;

export function Card({ style, ...props }: ViewProps) {
  const styles = useStyles();
  return <View style={[styles.surface, styles.top, styles.bottom, styles.padded, style]} {...props} />;
}

export function Divider() {
  return <View style={useStyles().divider} />;
}

/** A card of rows with dividers between them. */
export function ListCard({ children }: { children: ReactNode }) {
  const styles = useStyles();
  return (
    <View style={[styles.surface, styles.top, styles.bottom]}>
      {Children.toArray(children).map((child, index) => (
        <Fragment key={isValidElement(child) ? child.key : index}>
          {index > 0 && <Divider />}
          {child}
        </Fragment>
      ))}
    </View>
  );
}

/** One row's part of a ListCard, for virtualized lists. */
export function ListCardSegment({
  isFirst,
  isLast,
  children,
}: {
  isFirst: boolean;
  isLast: boolean;
  children: ReactNode;
}) {
  const styles = useStyles();
  return (
    <View style={[styles.surface, isFirst && styles.top, isLast && styles.bottom]}>
      {!isFirst && <Divider />}
      {children}
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  surface: {
    paddingHorizontal: ROW_INSET,
    borderLeftWidth: 1,
    borderRightWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  top: { borderTopWidth: 1, borderTopLeftRadius: RADIUS.card, borderTopRightRadius: RADIUS.card },
  bottom: { borderBottomWidth: 1, borderBottomLeftRadius: RADIUS.card, borderBottomRightRadius: RADIUS.card },
  padded: { paddingHorizontal: SPACING.lg, paddingVertical: SPACING.lg, gap: SPACING.md },
  divider: { height: 1, backgroundColor: colors.border },
}));
