import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';

import { getBoxStyle } from '../../components/boxLayout';
import { FIXED_COLORS, RADIUS, SIZE, useColors } from '../../design-system';
import type { Box, ImageSize } from '../../domain/scanning/types';
import { moveCorner, type Corner } from './moveCorner';

const CORNERS: readonly Corner[] = [
  { isLeft: true, isTop: true },
  { isLeft: false, isTop: true },
  { isLeft: true, isTop: false },
  { isLeft: false, isTop: false },
];

/** The margin around the image. Android ignores touches on a handle outside its parent. */
export const CROP_MARGIN = SIZE.touchTarget / 2;

interface CropFrameProps {
  crop: Box;
  /** The displayed size of the image. */
  size: ImageSize;
  onChange: (update: (crop: Box) => Box) => void;
}

function getShadedBoxes({ x, y, w, h }: Box): Box[] {
  return [
    { x: 0, y: 0, w: 1, h: y },
    { x: 0, y: y + h, w: 1, h: 1 - y - h },
    { x: 0, y, w: x, h },
    { x: x + w, y, w: 1 - x - w, h },
  ];
}

function CornerHandle({
  corner,
  crop,
  size,
  onChange,
}: CropFrameProps & { corner: Corner }): ReactElement {
  const { primary } = useColors();
  const gesture = Gesture.Pan()
    .runOnJS(true)
    .minDistance(0)
    .onChange(({ changeX, changeY }) =>
      onChange((current) =>
        moveCorner(current, corner, changeX / size.width, changeY / size.height),
      ),
    );
  const left = (corner.isLeft ? crop.x : crop.x + crop.w) * size.width;
  const top = (corner.isTop ? crop.y : crop.y + crop.h) * size.height;

  return (
    <GestureDetector gesture={gesture}>
      <View collapsable={false} style={[styles.handle, { left, top }]}>
        <View style={[styles.knob, { backgroundColor: primary.fill, borderColor: primary.text }]} />
      </View>
    </GestureDetector>
  );
}

/** Fills a parent that is the image plus `CROP_MARGIN` on each side. */
export function CropFrame(props: CropFrameProps): ReactElement {
  const { primary } = useColors();
  return (
    <>
      <View style={styles.imageArea}>
        {getShadedBoxes(props.crop).map((box, index) => (
          <View key={index} style={[getBoxStyle(box), styles.shade]} />
        ))}
        <View style={[getBoxStyle(props.crop), styles.frame, { borderColor: primary.fill }]} />
      </View>
      {CORNERS.map((corner, index) => (
        <CornerHandle key={index} corner={corner} {...props} />
      ))}
    </>
  );
}

const styles = StyleSheet.create({
  imageArea: { position: 'absolute', inset: CROP_MARGIN },
  shade: { backgroundColor: FIXED_COLORS.backdrop },
  frame: { borderWidth: 3 },
  handle: {
    position: 'absolute',
    width: SIZE.touchTarget,
    height: SIZE.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
  },
  knob: { width: 24, height: 24, borderWidth: 3, borderRadius: RADIUS.pill },
});
