import { useMemo, useState, type ReactElement } from 'react';

import { useContentWidth } from '../../components/contentLayout';
import { LANGUAGE_NAMES, STORAGE_ADVICE } from '../../components/labels';
import { LanguageSheet } from '../../components/LanguageSheet';
import { useAsyncAction } from '../../components/useAsyncAction';
import {
  NoticeBanner,
  PageLayout,
  PillButton,
  Row,
  ScrollContent,
  SegmentedControl,
  SPACING,
} from '../../design-system';
import {
  getLibraryItems,
  isPremiumItem,
  LEVELS,
  type Level,
  type LibraryItem,
} from '../../domain/library/library';
import type { Language } from '../../domain/text/language';
import { useAppNavigation } from '../../navigators/routes';
import { useTabBarInset } from '../../navigators/tabBarInsets';
import { useAppContext } from '../../stores/AppContext';
import { ensureLibraryPassage } from '../../stores/passages/ensureLibraryPassage';
import { useIsPremium } from '../../stores/premiumStore';
import { useLibraryScores } from '../../stores/queries/passageQueries';
import { useSettings } from '../../stores/settingsStore';
import { LibraryCard } from './LibraryCard';

const LEVEL_LABELS = { beginner: 'Beginner', intermediate: 'Intermediate', advanced: 'Advanced' };
const WIDE_CONTENT_WIDTH = 520;

function useCardWidth(): number {
  const contentWidth = useContentWidth();
  const columnCount = contentWidth >= WIDE_CONTENT_WIDTH ? 3 : 2;
  return Math.floor((contentWidth - SPACING.md * (columnCount - 1)) / columnCount);
}

function Library({ defaultLanguage }: { defaultLanguage: Language }): ReactElement {
  const context = useAppContext();
  const navigation = useAppNavigation();
  const isPremium = useIsPremium();
  const bottomInset = useTabBarInset();
  const cardWidth = useCardWidth();
  const scores = useLibraryScores().data;
  const [language, setLanguage] = useState(defaultLanguage);
  const [level, setLevel] = useState<Level>('beginner');
  const [isChoosingLanguage, setIsChoosingLanguage] = useState(false);
  const items = useMemo(
    () => getLibraryItems(language).filter((item) => item.level === level),
    [language, level],
  );
  const isLocked = (item: LibraryItem): boolean => !isPremium && isPremiumItem(item);

  const openItem = useAsyncAction(async (item: LibraryItem) => {
    if (isLocked(item)) navigation.navigate('Paywall');
    else navigation.navigate('Practice', { passageId: await ensureLibraryPassage(context, item) });
  });

  return (
    <PageLayout
      title="Library"
      headerAction={
        <PillButton
          label={LANGUAGE_NAMES[language]}
          trailingIcon="chevron-down"
          variant="neutral"
          isCompact
          onPress={() => setIsChoosingLanguage(true)}
        />
      }
    >
      <ScrollContent bottomInset={bottomInset}>
        <SegmentedControl
          label="Level"
          values={LEVELS}
          labels={LEVEL_LABELS}
          selectedValue={level}
          onSelect={setLevel}
        />
        {openItem.hasFailed && (
          <NoticeBanner tone="error" message={`That passage did not open. ${STORAGE_ADVICE}`} />
        )}
        <Row align="stretch" isWrapping>
          {items.map((item) => (
            <LibraryCard
              key={item.id}
              item={item}
              width={cardWidth}
              bestAccuracy={scores?.[item.id]}
              isLocked={isLocked(item)}
              onPress={() => openItem.runAction(item)}
            />
          ))}
        </Row>
      </ScrollContent>
      {isChoosingLanguage && (
        <LanguageSheet
          selectedLanguage={language}
          onSelect={setLanguage}
          onClose={() => setIsChoosingLanguage(false)}
        />
      )}
    </PageLayout>
  );
}

export function LibraryScreen(): ReactElement {
  const { practiceLanguage } = useSettings().settings;
  // The key resets the filter when the practice language changes.
  return <Library key={practiceLanguage} defaultLanguage={practiceLanguage} />;
}
