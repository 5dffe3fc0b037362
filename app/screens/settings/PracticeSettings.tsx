import { useState, type ReactElement } from 'react';

import { ACCENT_NAMES, LANGUAGE_NAMES } from '../../components/labels';
import { LanguageSheet } from '../../components/LanguageSheet';
import { ListRow, RowGroup, SegmentedControl, SwitchRow } from '../../design-system';
import { ACCENTS } from '../../domain/text/language';
import { useSettings } from '../../stores/settingsStore';
import { SpeechRateRow } from './SpeechRateRow';

export function PracticeSettings(): ReactElement {
  const { settings, updateSettings } = useSettings();
  const [isChoosingLanguage, setIsChoosingLanguage] = useState(false);
  return (
    <>
      <RowGroup>
        <ListRow
          title="Practice language"
          value={LANGUAGE_NAMES[settings.practiceLanguage]}
          tile={{ icon: 'language', color: 'blue' }}
          onPress={() => setIsChoosingLanguage(true)}
        />
        {settings.practiceLanguage === 'en' && (
          <ListRow
            title="English accent"
            tile={{ icon: 'globe', color: 'violet' }}
            trailing={
              <SegmentedControl
                label="English accent"
                values={ACCENTS}
                labels={ACCENT_NAMES}
                selectedValue={settings.accent}
                isOnCard
                onSelect={(accent) => updateSettings({ accent })}
              />
            }
          />
        )}
        <SpeechRateRow />
        <SwitchRow
          title="Haptics"
          subtitle="A buzz for each right word"
          tile={{ icon: 'pulse', color: 'green' }}
          isOn={settings.hasHaptics}
          onChange={(hasHaptics) => updateSettings({ hasHaptics })}
        />
      </RowGroup>
      {isChoosingLanguage && (
        <LanguageSheet
          selectedLanguage={settings.practiceLanguage}
          onSelect={(practiceLanguage) => updateSettings({ practiceLanguage })}
          onClose={() => setIsChoosingLanguage(false)}
        />
      )}
    </>
  );
}
