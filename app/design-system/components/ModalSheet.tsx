import {
  BottomSheetBackdrop,
  BottomSheetModal,
  BottomSheetScrollView,
  type BottomSheetBackdropProps,
  type BottomSheetBackgroundProps,
} from '@gorhom/bottom-sheet';
import { use, useEffect, useRef, type ReactElement, type ReactNode } from 'react';
import {
  BackHandler,
  Keyboard,
  Platform,
  Pressable,
  StyleSheet,
  useWindowDimensions,
  View,
} from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { SurfaceContext, useColors } from '../theme';
import { CONTENT_COLUMN, RADIUS, SPACING } from '../tokens/dimensions';
import { RegisterSheetContext } from './SheetHost';
import { SurfaceView } from './SurfaceView';

const MAXIMUM_HEIGHT_RATIO = 0.75;

interface ModalSheetProps {
  label: string;
  onClose: () => void;
  children: ReactNode;
}

function Backdrop(props: BottomSheetBackdropProps): ReactElement {
  return (
    <BottomSheetBackdrop
      {...props}
      appearsOnIndex={0}
      disappearsOnIndex={-1}
      accessibilityLabel="Close"
    />
  );
}

function Background({ style }: BottomSheetBackgroundProps): ReactElement {
  return <SurfaceView kind="panel" style={[style, styles.background]} />;
}

/** A bottom sheet that is open for as long as it is mounted. It does not take navigation focus. */
export function ModalSheet({ label, onClose, children }: ModalSheetProps): ReactElement {
  const sheetRef = useRef<BottomSheetModal>(null);
  const colors = useColors('panel');
  const insets = useSafeAreaInsets();
  const { height } = useWindowDimensions();

  const registerSheet = use(RegisterSheetContext);
  // The library keeps a sheet on screen after its component unmounts, to animate it out. Such a
  // sheet must neither finish opening nor close its successor.
  const unmountedSheet = useRef<BottomSheetModal>(null);

  useEffect(() => registerSheet?.(), [registerSheet]);

  useEffect(() => {
    const sheet = sheetRef.current;
    Keyboard.dismiss();
    sheet?.present();
    return () => void (unmountedSheet.current = sheet);
  }, []);

  useEffect(() => {
    if (Platform.OS !== 'android') return;
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      onClose();
      return true;
    });
    return () => subscription.remove();
  }, [onClose]);

  return (
    <BottomSheetModal
      ref={sheetRef}
      accessible={false}
      accessibilityRole={null}
      accessibilityLabel={null}
      onChange={(index) => index >= 0 && unmountedSheet.current?.forceClose()}
      onDismiss={() => !unmountedSheet.current && onClose()}
      maxDynamicContentSize={height * MAXIMUM_HEIGHT_RATIO}
      backdropComponent={Backdrop}
      backgroundComponent={Background}
      handleComponent={null}
    >
      <BottomSheetScrollView>
        <SurfaceContext value="panel">
          <View
            role="dialog"
            aria-label={label}
            aria-modal
            collapsable={false}
            onAccessibilityEscape={onClose}
            style={[styles.content, { paddingBottom: insets.bottom + SPACING.xl }]}
          >
            <Pressable
              role="button"
              aria-label={`Close ${label}`}
              hitSlop={10}
              onPress={onClose}
              style={styles.handle}
            >
              <View style={[styles.handleBar, { backgroundColor: colors.outline }]} />
            </Pressable>
            {children}
          </View>
        </SurfaceContext>
      </BottomSheetScrollView>
    </BottomSheetModal>
  );
}

const styles = StyleSheet.create({
  background: { borderTopLeftRadius: RADIUS.panel, borderTopRightRadius: RADIUS.panel },
  content: { ...CONTENT_COLUMN, paddingHorizontal: 20, gap: SPACING.lg },
  handle: { alignSelf: 'center', padding: 10, marginBottom: -SPACING.sm },
  handleBar: { width: 40, height: 5, borderRadius: RADIUS.pill },
});
