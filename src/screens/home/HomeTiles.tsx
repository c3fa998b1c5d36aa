import { CommonActions } from '@react-navigation/native';
import { createContext, use } from 'react';
import { StyleSheet, View } from 'react-native';
import { Card } from '../../components/Card';
import type { IconName } from '../../components/Icon';
import { IconBox } from '../../components/IconBox';
import { Section } from '../../components/Section';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import type { Tone } from '../../theme/colors';
import { SPACING } from '../../theme/tokens';
import { useAppNavigation, type ScreenName } from '../routes';

export interface HomeTile {
  name: ScreenName;
  label: string;
  icon: IconName;
  tone: Tone;
}

/** Provided by the navigator, which knows the permitted screens. */
export const HomeTilesContext = createContext<HomeTile[]>([]);

export function HomeTiles() {
  const navigation = useAppNavigation();
  const tiles = use(HomeTilesContext);
  if (tiles.length === 0) return null;
  return (
    <Section label="Workplace">
      <View style={styles.grid}>
        {tiles.map(({ name, label, icon, tone }) => (
          <Touchable
            key={name}
            onPress={() => navigation.dispatch(CommonActions.navigate(name))}
            style={styles.cell}
          >
            <Card style={styles.tile}>
              <IconBox icon={icon} tone={tone} size={44} />
              <Text variant="detailStrong" isCentered maxFontSizeMultiplier={1.3}>
                {label}
              </Text>
            </Card>
          </Touchable>
        ))}
      </View>
    </Section>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -5 },
  cell: { width: '33.33%', padding: 5 },
  tile: {
    flexGrow: 1,
    alignItems: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.xs,
    paddingVertical: 14,
  },
});
