import { StyleSheet, View } from 'react-native';
import type { IconName } from '../../../components/Icon';
import { IconBox } from '../../../components/IconBox';
import { Text } from '../../../components/Text';
import { Touchable } from '../../../components/Touchable';
import type { Shift } from '../../../services/generated/api';
import type { Tone } from '../../../theme/colors';
import { SPACING } from '../../../theme/tokens';
import type { ShiftAction } from './useShiftEditor';

interface ActionButton {
  action: ShiftAction;
  label: string;
  icon: IconName;
  tone: Tone;
}

const COMMON_BUTTONS: ActionButton[] = [
  { action: 'edit', label: 'Edit', icon: 'create-outline', tone: 'indigo' },
  { action: 'move', label: 'Move', icon: 'move-outline', tone: 'sky' },
  { action: 'duplicate', label: 'Duplicate', icon: 'copy-outline', tone: 'green' },
];
const DELETE_BUTTON: ActionButton = { action: 'remove', label: 'Delete', icon: 'trash-outline', tone: 'red' };
const CANCEL_BUTTON: ActionButton = {
  action: 'remove',
  label: 'Cancel shift',
  icon: 'close-circle-outline',
  tone: 'red',
};

export function ShiftActionBar({
  shift,
  onAction,
}: {
  shift: Shift;
  onAction: (action: ShiftAction) => void;
}) {
  const buttons = [...COMMON_BUTTONS, shift.status === 'draft' ? DELETE_BUTTON : CANCEL_BUTTON];
  return (
    <View style={styles.bar}>
      {buttons.map(({ action, label, icon, tone }) => (
        <Touchable key={action} aria-label={label} onPress={() => onAction(action)} style={styles.button}>
          <IconBox icon={icon} tone={tone} size={44} />
          <Text variant="pill" isCentered maxFontSizeMultiplier={1.3}>
            {label}
          </Text>
        </Touchable>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row' },
  button: { flex: 1, alignItems: 'center', gap: 6, paddingVertical: SPACING.md },
});
