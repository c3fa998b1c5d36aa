import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Column } from '../Layout';
import { Text } from '../Text';

interface FieldFrameProps {
  label: string;
  hint?: string;
  errorMessage?: string;
  children: ReactNode;
}

export function FieldFrame({ label, hint, errorMessage, children }: FieldFrameProps) {
  return (
    <Column style={styles.frame}>
      <Text variant="detailStrong" style={styles.text}>
        {label}
      </Text>
      {children}
      {errorMessage ? (
        <Text role="alert" variant="detailStrong" color="red" style={styles.text}>
          {errorMessage}
        </Text>
      ) : null}
      {hint ? (
        <Text variant="detail" color="secondary" style={styles.text}>
          {hint}
        </Text>
      ) : null}
    </Column>
  );
}

const styles = StyleSheet.create({ frame: { gap: 6 }, text: { paddingHorizontal: 2 } });
