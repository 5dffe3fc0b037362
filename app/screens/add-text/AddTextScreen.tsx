import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { formatNumber } from '../../components/labels';
import { SOURCE_TILES } from '../../components/sourceTiles';
import {
  AnimatedPressable,
  AppIcon,
  AppText,
  Column,
  ListRow,
  PageLayout,
  RADIUS,
  Row,
  RowGroup,
  ScreenFooter,
  ScrollContent,
  SIZE,
  SPACING,
  SurfaceView,
  useColors,
} from '../../design-system';
import { MAXIMUM_PAGE_COUNT, MAXIMUM_PASSAGE_LENGTH } from '../../domain/passages/passage';
import type { ScreenProps } from '../../navigators/routes';

const OTHER_SOURCES = [
  { source: 'photo', title: 'Photos', subtitle: 'Pick a picture you already have' },
  { source: 'pdf', title: 'PDF', subtitle: `Up to ${MAXIMUM_PAGE_COUNT} pages` },
  {
    source: 'paste',
    title: 'Paste',
    subtitle: `Up to ${formatNumber(MAXIMUM_PASSAGE_LENGTH)} characters`,
  },
] as const;

function CameraCard({ onPress }: { onPress: () => void }): ReactElement {
  const { primary } = useColors('brand');
  return (
    <AnimatedPressable aria-label="Camera, Take a photo of the page" onPress={onPress}>
      <SurfaceView kind="brand" style={styles.card}>
        <View style={[styles.cameraTile, { backgroundColor: primary.fill }]}>
          <AppIcon name="camera" color={primary.text} size={28} />
        </View>
        <View>
          <AppText variant="heading">Camera</AppText>
          <AppText>Take a photo of the page</AppText>
        </View>
      </SurfaceView>
    </AnimatedPressable>
  );
}

export function AddTextScreen({ navigation }: ScreenProps<'AddText'>): ReactElement {
  const colors = useColors();
  return (
    <PageLayout onBack={() => navigation.goBack()}>
      <ScrollContent>
        <Column gap="xs">
          <AppText variant="title" role="heading">
            Add a text
          </AppText>
          <AppText tone="secondaryText">What do you want to read today?</AppText>
        </Column>
        <CameraCard onPress={() => navigation.navigate('Import', { source: 'camera' })} />
        <RowGroup>
          {OTHER_SOURCES.map(({ source, ...labels }) => (
            <ListRow
              key={source}
              {...labels}
              tile={SOURCE_TILES[source]}
              onPress={() => navigation.navigate('Import', { source })}
            />
          ))}
        </RowGroup>
        <Row gap="sm" justify="center">
          <AppIcon name="lock-closed" color={colors.secondaryText} size={16} />
          <AppText variant="secondary" tone="secondaryText" style={styles.privacyNote}>
            Readlark never uploads your page.
          </AppText>
        </Row>
      </ScrollContent>
      <ScreenFooter />
    </PageLayout>
  );
}

const styles = StyleSheet.create({
  card: { padding: 20, gap: SPACING.xxl + SPACING.lg, borderRadius: RADIUS.card },
  cameraTile: {
    width: SIZE.button,
    height: SIZE.button,
    borderRadius: RADIUS.tile,
    alignItems: 'center',
    justifyContent: 'center',
  },
  privacyNote: { flexShrink: 1 },
});
