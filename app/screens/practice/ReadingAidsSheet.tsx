import type { ReactElement } from 'react';

import {
  AppText,
  Column,
  ModalSheet,
  RowGroup,
  SectionTitle,
  SegmentedControl,
  SwitchRow,
} from '../../design-system';
import { TEXT_SIZES } from '../../domain/settings/settings';
import { isCharacterLanguage, type Language } from '../../domain/text/language';
import { useSettings } from '../../stores/settingsStore';

const TEXT_SIZE_LABELS = { small: 'Small', medium: 'Medium', large: 'Large', huge: 'Huge' };

interface ReadingAidsSheetProps {
  language: Language;
  onClose: () => void;
}

export function ReadingAidsSheet({ language, onClose }: ReadingAidsSheetProps): ReactElement {
  const { settings, updateSettings } = useSettings();
  return (
    <ModalSheet label="reading aids" onClose={onClose}>
      <AppText variant="heading" role="heading">
        Reading aids
      </AppText>
      <Column gap="sm">
        <SectionTitle title="Text size" />
        <SegmentedControl
          label="Text size"
          values={TEXT_SIZES}
          labels={TEXT_SIZE_LABELS}
          selectedValue={settings.textSize}
          onSelect={(textSize) => updateSettings({ textSize })}
        />
      </Column>
      <RowGroup>
        <SwitchRow
          title="Wider spacing"
          tile={{ icon: 'resize', color: 'blue' }}
          isOn={settings.hasWideSpacing}
          onChange={(hasWideSpacing) => updateSettings({ hasWideSpacing })}
        />
        <SwitchRow
          title="Sentence focus"
          subtitle="The other sentences fade"
          tile={{ icon: 'flashlight', color: 'yellow' }}
          isOn={settings.hasSentenceFocus}
          onChange={(hasSentenceFocus) => updateSettings({ hasSentenceFocus })}
        />
        {isCharacterLanguage(language) && (
          <SwitchRow
            title={language === 'zh' ? 'Pinyin' : 'Furigana'}
            subtitle="Above the characters"
            tile={{ icon: 'language', color: 'green' }}
            isOn={settings.hasRuby}
            onChange={(hasRuby) => updateSettings({ hasRuby })}
          />
        )}
      </RowGroup>
    </ModalSheet>
  );
}
