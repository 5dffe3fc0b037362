import { useState, type ReactElement } from 'react';
import { Image, StyleSheet, View } from 'react-native';

import { fitImage } from '../../components/boxLayout';
import { useLayoutSize } from '../../components/useLayoutSize';
import {
  AppText,
  CircleButton,
  CONTENT_COLUMN,
  PageLayout,
  PillButton,
  Row,
  ScreenFooter,
} from '../../design-system';
import type { ImageSize } from '../../domain/scanning/types';
import type { ImageEdit, ImageFile } from '../../services/image-source/ImageSource';
import { CROP_MARGIN, CropFrame } from './CropFrame';
import { FULL_IMAGE } from './moveCorner';

interface CropStepProps {
  image: ImageFile;
  onConfirm: (edit: ImageEdit) => void;
  onRetake: () => void;
  onCancel: () => void;
}

function rotateSize({ width, height }: ImageSize, degrees: number): ImageSize {
  return degrees % 180 === 0 ? { width, height } : { width: height, height: width };
}

function expandSize({ width, height }: ImageSize, margin: number): ImageSize {
  return { width: Math.max(0, width + 2 * margin), height: Math.max(0, height + 2 * margin) };
}

export function CropStep({ image, onConfirm, onRetake, onCancel }: CropStepProps): ReactElement {
  const [bounds, onLayout] = useLayoutSize();
  const [rotationDegrees, setRotationDegrees] = useState(0);
  const [crop, setCrop] = useState(FULL_IMAGE);
  const size = fitImage(rotateSize(image, rotationDegrees), expandSize(bounds, -CROP_MARGIN));

  function rotateImage(): void {
    setRotationDegrees((rotationDegrees + 90) % 360);
    setCrop(FULL_IMAGE);
  }

  return (
    <PageLayout title="Frame your page" onBack={onCancel}>
      <View onLayout={onLayout} style={[styles.centered, styles.area]}>
        <View style={[styles.centered, expandSize(size, CROP_MARGIN)]}>
          <Image
            accessibilityLabel="Your photo"
            source={{ uri: image.uri }}
            style={[
              rotateSize(size, rotationDegrees),
              { position: 'absolute', transform: [{ rotate: `${rotationDegrees}deg` }] },
            ]}
          />
          <CropFrame crop={crop} size={size} onChange={setCrop} />
        </View>
      </View>
      <ScreenFooter>
        <AppText variant="secondary" tone="secondaryText" isCentered>
          Drag the corners around the part to read.
        </AppText>
        <Row>
          <CircleButton
            label="Choose another photo"
            icon="camera-reverse"
            isLarge
            onPress={onRetake}
          />
          <CircleButton label="Rotate" icon="refresh" isLarge onPress={rotateImage} />
          <PillButton
            label="Use this page"
            isFlexible
            onPress={() => onConfirm({ rotationDegrees, crop: crop === FULL_IMAGE ? null : crop })}
          />
        </Row>
      </ScreenFooter>
    </PageLayout>
  );
}

const styles = StyleSheet.create({
  centered: { alignItems: 'center', justifyContent: 'center' },
  // The margins keep the handles clear of the system's Back gesture.
  area: { ...CONTENT_COLUMN, width: '86%', flex: 1 },
});
