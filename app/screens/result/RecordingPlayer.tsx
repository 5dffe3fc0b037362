import { useIsFocused } from '@react-navigation/native';
import { useEffect, type ReactElement } from 'react';

import { formatDuration } from '../../components/labels';
import {
  AppText,
  Card,
  CircleButton,
  Column,
  NoticeBanner,
  Row,
  SPACING,
  ValueSlider,
} from '../../design-system';
import { useRecordingPlayback } from '../../stores/useRecordingPlayback';

export function RecordingPlayer({ paths }: { paths: readonly string[] }): ReactElement {
  const { recording, status } = useRecordingPlayback(paths);
  const playback = recording.kind === 'ready' ? recording.playback : null;
  const durationSec = playback?.durationSec ?? 0;
  const isFocused = useIsFocused();

  useEffect(() => {
    if (!isFocused) playback?.pause();
  }, [isFocused, playback]);

  if (recording.kind === 'missing')
    return <NoticeBanner icon="mic-off" message="This recording is no longer on this device." />;
  return (
    <Card style={{ paddingBottom: SPACING.xs }}>
      <Row align="flex-start">
        <CircleButton
          label={status.isPlaying ? 'Pause your recording' : 'Play your recording'}
          icon={status.isPlaying ? 'pause' : 'play'}
          variant="primary"
          isLarge
          isDisabled={!playback}
          onPress={() => (status.isPlaying ? playback?.pause() : playback?.play())}
        />
        <Column isFlexible>
          <Row justify="space-between" isWrapping gap="xs">
            <AppText variant="strong">Your recording</AppText>
            <AppText variant="secondary" tone="secondaryText">
              {`${formatDuration(status.positionSec)} / ${formatDuration(durationSec)}`}
            </AppText>
          </Row>
          <ValueSlider
            label="Position in your recording"
            value={status.positionSec}
            minimumValue={0}
            maximumValue={Math.max(1, durationSec)}
            onCommit={(positionSec) => playback?.seekTo(positionSec)}
          />
        </Column>
      </Row>
    </Card>
  );
}
