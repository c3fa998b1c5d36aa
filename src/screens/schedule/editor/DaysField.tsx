import { xor } from 'es-toolkit/array/xor';
import { useController, type FieldValues } from 'react-hook-form';
import { View } from 'react-native';
import { FieldFrame } from '../../../components/form/FieldFrame';
import type { FieldProps } from '../../../components/form/fieldProps';
import { Text } from '../../../components/Text';
import { Touchable } from '../../../components/Touchable';
import { createStyles } from '../../../theme/ThemeContext';
import { RADIUS, SIZES } from '../../../theme/tokens';
import { formatDate, type LocalDate } from '../../../utils/dates';
import { listWeekDates } from '../../../utils/periods';

export function DaysField<Values extends FieldValues>({
  control,
  name,
  label,
  weekStart,
}: FieldProps<Values, LocalDate[]> & { weekStart: LocalDate }) {
  const styles = useStyles();
  const { field, fieldState } = useController({ control, name });
  const checkedDates: LocalDate[] = field.value;
  return (
    <FieldFrame label={label} errorMessage={fieldState.error?.message}>
      <View style={styles.days}>
        {listWeekDates(weekStart).map((date) => {
          const isChecked = checkedDates.includes(date);
          return (
            <Touchable
              key={date}
              role="checkbox"
              aria-label={formatDate(date, 'EEEE')}
              aria-checked={isChecked}
              onPress={() => field.onChange(xor(checkedDates, [date]))}
              style={[styles.day, isChecked && styles.checked]}
            >
              <Text
                variant="caption"
                color={isChecked ? 'onAccent' : 'secondary'}
                maxFontSizeMultiplier={1.3}
              >
                {formatDate(date, 'EEE')}
              </Text>
              <Text variant="button" color={isChecked ? 'onAccent' : 'text'} maxFontSizeMultiplier={1.3}>
                {formatDate(date, 'd')}
              </Text>
            </Touchable>
          );
        })}
      </View>
    </FieldFrame>
  );
}

const useStyles = createStyles((colors) => ({
  days: { flexDirection: 'row', gap: 3 },
  day: {
    flex: 1,
    minHeight: SIZES.field,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.small,
    backgroundColor: colors.input,
  },
  checked: { backgroundColor: colors.accent },
}));
