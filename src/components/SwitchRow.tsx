import type { ReactNode } from 'react';
import { View } from 'react-native';
import { BRAND_COLORS } from '../theme/colors';
import { createStyles } from '../theme/ThemeContext';
import { RADIUS } from '../theme/tokens';
import { ListRow } from './ListRow';
import { Touchable } from './Touchable';

interface SwitchRowProps {
  label: string;
  detail?: string;
  leading?: ReactNode;
  isOn: boolean;
  onChange: (isOn: boolean) => unknown;
}

/** The whole row is one switch, for touch and for screen readers. */
export function SwitchRow({ label, detail, leading, isOn, onChange }: SwitchRowProps) {
  const styles = useStyles();
  const track = (
    <View style={[styles.track, isOn && styles.activeTrack]}>
      <View style={styles.thumb} />
    </View>
  );
  return (
    <Touchable
      role="switch"
      aria-label={label}
      accessibilityHint={detail}
      aria-checked={isOn}
      onPress={() => onChange(!isOn)}
    >
      <ListRow title={label} detail={detail} leading={leading} trailing={track} />
    </Touchable>
  );
}

const useStyles = createStyles((colors) => ({
  track: { width: 48, padding: 3, borderRadius: RADIUS.full, backgroundColor: colors.strongBorder },
  activeTrack: { alignItems: 'flex-end', backgroundColor: colors.accent },
  thumb: { width: 22, height: 22, borderRadius: RADIUS.full, backgroundColor: BRAND_COLORS.onPrimary },
}));
