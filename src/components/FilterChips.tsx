import { ScrollView, View } from 'react-native';
import { createStyles } from '../theme/ThemeContext';
import { RADIUS, SIZES, SPACING } from '../theme/tokens';
import type { ChoiceProps } from './SegmentedControl';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface FilterChipsProps<Value> extends ChoiceProps<Value> {
  /** Shows every option at once, instead of one scrolling line. */
  canWrap?: boolean;
}

export function FilterChips<Value>({ options, value, canWrap, onChange }: FilterChipsProps<Value>) {
  const styles = useStyles();
  const chips = options.map((option) => {
    const isSelected = option.value === value;
    return (
      <Touchable
        key={String(option.value)}
        role="radio"
        aria-checked={isSelected}
        onPress={() => onChange(option.value)}
        style={styles.target}
      >
        <View style={[styles.chip, isSelected && styles.selected]}>
          <Text variant="detailStrong" color={isSelected ? 'card' : 'secondary'}>
            {option.label}
          </Text>
        </View>
      </Touchable>
    );
  });
  if (canWrap)
    return (
      <View role="radiogroup" style={styles.wrapping}>
        {chips}
      </View>
    );
  return (
    <ScrollView
      horizontal
      role="radiogroup"
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.scrollView}
      contentContainerStyle={styles.content}
    >
      {chips}
    </ScrollView>
  );
}

const useStyles = createStyles((colors) => ({
  scrollView: { flexGrow: 0, flexShrink: 0, marginHorizontal: -SPACING.lg, marginVertical: -3 },
  content: { gap: SPACING.sm, paddingHorizontal: SPACING.lg },
  wrapping: { flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACING.sm, marginVertical: -3 },
  target: { minHeight: SIZES.touchTarget, justifyContent: 'center' },
  chip: {
    paddingHorizontal: 14,
    paddingVertical: 9,
    borderRadius: RADIUS.full,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  selected: { borderColor: colors.text, backgroundColor: colors.text },
}));
