import { Children, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Column, Row } from '../Layout';

/** Places fields side by side, at equal widths. */
export function FieldRow({ children }: { children: ReactNode }) {
  return (
    <Row gap="md" style={styles.row}>
      {Children.map(children, (child) => (
        <Column isFlexible>{child}</Column>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({ row: { alignItems: 'flex-start' } });
