import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { formatSpeechRate } from '../../components/labels';
import { AppText, Column, IconTile, Row, SPACING, ValueSlider } from '../../design-system';
import { MAXIMUM_SPEECH_RATE, MINIMUM_SPEECH_RATE } from '../../domain/settings/settings';
import type { Language } from '../../domain/text/language';
import { useSettings } from '../../stores/settingsStore';
import { useModelVoice } from '../../stores/useModelVoice';

const SAMPLE_SENTENCES: Record<Language, string> = {
  en: 'This is how fast I read.',
  zh: '我用这个速度朗读。',
  ja: 'このはやさで読みます。',
  ko: '이 속도로 읽어요.',
  es: 'Leo a esta velocidad.',
  fr: 'Je lis à cette vitesse.',
};

export function SpeechRateRow(): ReactElement {
  const { settings, updateSettings } = useSettings();
  const speakSample = useModelVoice();
  const [draggedRate, setDraggedRate] = useState<number | null>(null);

  function commitRate(value: number): void {
    // A native slider reports single-precision values such as 0.699999988.
    updateSettings({ speechRate: Math.round(value * 10) / 10 });
    setDraggedRate(null);
    speakSample(SAMPLE_SENTENCES[settings.practiceLanguage], settings.practiceLanguage);
  }

  return (
    <Row align="flex-start" style={styles.row}>
      <IconTile icon="speedometer" color="yellow" />
      <Column isFlexible>
        <Row justify="space-between" style={styles.labels}>
          <AppText variant="strong">Speech rate</AppText>
          <AppText variant="secondary" tone="secondaryText">
            {formatSpeechRate(draggedRate ?? settings.speechRate)}
          </AppText>
        </Row>
        <ValueSlider
          label="Speech rate"
          value={settings.speechRate}
          minimumValue={MINIMUM_SPEECH_RATE}
          maximumValue={MAXIMUM_SPEECH_RATE}
          step={0.1}
          onDrag={setDraggedRate}
          onCommit={commitRate}
        />
      </Column>
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { paddingHorizontal: SPACING.lg, paddingTop: SPACING.md },
  labels: { marginBottom: -SPACING.sm },
});
