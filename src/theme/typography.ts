import { Inter_400Regular } from '@expo-google-fonts/inter/400Regular';
import { Inter_600SemiBold } from '@expo-google-fonts/inter/600SemiBold';
import { Inter_700Bold } from '@expo-google-fonts/inter/700Bold';
import { Inter_800ExtraBold } from '@expo-google-fonts/inter/800ExtraBold';
import { StyleSheet } from 'react-native';

export const FONTS = { Inter_400Regular, Inter_600SemiBold, Inter_700Bold, Inter_800ExtraBold };

export const TEXT_STYLES = StyleSheet.create({
  figure: { fontFamily: 'Inter_800ExtraBold', fontSize: 34, lineHeight: 41, letterSpacing: -1 },
  title: { fontFamily: 'Inter_800ExtraBold', fontSize: 28, lineHeight: 34, letterSpacing: -0.8 },
  subtitle: { fontFamily: 'Inter_800ExtraBold', fontSize: 22, lineHeight: 28, letterSpacing: -0.5 },
  heading: { fontFamily: 'Inter_700Bold', fontSize: 17, lineHeight: 23, letterSpacing: -0.2 },
  button: { fontFamily: 'Inter_700Bold', fontSize: 15, lineHeight: 21 },
  body: { fontFamily: 'Inter_400Regular', fontSize: 15, lineHeight: 21 },
  bodyStrong: { fontFamily: 'Inter_600SemiBold', fontSize: 15, lineHeight: 21 },
  // Without a line height, which misplaces the text of an iOS input.
  input: { fontFamily: 'Inter_400Regular', fontSize: 15 },
  detail: { fontFamily: 'Inter_400Regular', fontSize: 13, lineHeight: 18 },
  detailStrong: { fontFamily: 'Inter_600SemiBold', fontSize: 13, lineHeight: 18 },
  pill: { fontFamily: 'Inter_600SemiBold', fontSize: 12, lineHeight: 16 },
  caption: { fontFamily: 'Inter_600SemiBold', fontSize: 11, lineHeight: 14, letterSpacing: -0.1 },
  label: {
    fontFamily: 'Inter_700Bold',
    fontSize: 11,
    lineHeight: 15,
    letterSpacing: 1.1,
    textTransform: 'uppercase',
  },
});

export type TextVariant = keyof typeof TEXT_STYLES;
