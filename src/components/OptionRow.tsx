import type { ReactNode } from 'react';
import { Icon } from './Icon';
import { ListRow } from './ListRow';
import { Touchable } from './Touchable';

export interface Option<Value> {
  value: Value;
  label: string;
  detail?: string;
}

const ICONS = {
  radio: { checked: 'checkmark-circle', unchecked: 'ellipse-outline' },
  checkbox: { checked: 'checkbox', unchecked: 'square-outline' },
} as const;

interface OptionRowProps {
  role: keyof typeof ICONS;
  label: string;
  detail?: string;
  leading?: ReactNode;
  isChecked: boolean;
  onPress: () => void;
}

export function OptionRow({ role, label, detail, leading, isChecked, onPress }: OptionRowProps) {
  const icon = (
    <Icon
      name={ICONS[role][isChecked ? 'checked' : 'unchecked']}
      size={24}
      color={isChecked ? 'accent' : 'secondary'}
    />
  );
  return (
    <Touchable
      role={role}
      aria-label={label}
      accessibilityHint={detail}
      aria-checked={isChecked}
      onPress={onPress}
    >
      <ListRow title={label} detail={detail} leading={leading} trailing={icon} />
    </Touchable>
  );
}
