import { Image } from 'expo-image';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { IconBox } from '../../components/IconBox';
import { Sheet } from '../../components/sheet/Sheet';
import { Touchable } from '../../components/Touchable';
import { ZoomableImage } from '../../components/ZoomableImage';
import { useDisclosure } from '../../hooks/useDisclosure';
import { createStyles } from '../../theme/ThemeContext';
import { RADIUS, SPACING } from '../../theme/tokens';

export const IMAGE_PREVIEW_HEIGHT = 200;

interface ImagePreviewProps {
  uri: string;
  title: string;
  /** Actions under the full-screen image. */
  footer?: ReactNode;
}

/** An image that opens full screen when pressed. */
export function ImagePreview({ uri, title, footer }: ImagePreviewProps) {
  const styles = useStyles();
  const viewer = useDisclosure();
  return (
    <>
      <Touchable aria-label={`View ${title}`} onPress={viewer.open} style={styles.frame}>
        <Image
          source={{ uri }}
          accessibilityLabel={title}
          cachePolicy="none"
          contentFit="cover"
          style={StyleSheet.absoluteFill}
        />
        <View style={styles.badge}>
          <IconBox icon="expand-outline" tone="indigo" size={32} />
        </View>
      </Touchable>
      {viewer.isOpen && (
        <Sheet
          title={title}
          subtitle="Pinch or double-tap to zoom"
          hasList
          footer={footer}
          onClose={viewer.close}
        >
          <ZoomableImage uri={uri} label={title} />
        </Sheet>
      )}
    </>
  );
}

const useStyles = createStyles((colors) => ({
  frame: {
    height: IMAGE_PREVIEW_HEIGHT,
    overflow: 'hidden',
    borderRadius: RADIUS.card,
    backgroundColor: colors.input,
  },
  badge: { position: 'absolute', right: SPACING.sm, bottom: SPACING.sm },
}));
