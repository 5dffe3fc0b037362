import type { ReactElement } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import {
  AppText,
  Column,
  PageLayout,
  RowGroup,
  ScrollContent,
  SectionTitle,
  SPACING,
} from '../../design-system';
import { DICTIONARY_CREDITS, type DataSourceCredit } from '../../domain/dictionary/credits';
import type { ScreenProps } from '../../navigators/routes';

const OTHER_CREDITS: readonly DataSourceCredit[] = [
  {
    name: 'Readlark Library',
    use: 'Original passages, written by a language model',
    license: 'Part of Readlark',
  },
  {
    name: 'Inter, by The Inter Project Authors',
    use: 'The typeface',
    license: 'SIL Open Font License 1.1',
  },
  { name: 'Ionicons, by Ionic', use: 'The icons', license: 'MIT' },
];

function CreditList({ credits }: { credits: readonly DataSourceCredit[] }): ReactElement {
  return (
    <RowGroup>
      {credits.map(({ name, use, license }) => (
        <Column key={name} accessible style={{ padding: SPACING.lg }}>
          <AppText variant="strong">{name}</AppText>
          <AppText variant="secondary" tone="secondaryText">
            {use}
          </AppText>
          <AppText variant="secondary" tone="accentText">
            {license}
          </AppText>
        </Column>
      ))}
    </RowGroup>
  );
}

export function CreditsScreen({ navigation }: ScreenProps<'Credits'>): ReactElement {
  const { bottom } = useSafeAreaInsets();
  return (
    <PageLayout title="Credits and licences" onBack={() => navigation.goBack()}>
      <ScrollContent bottomInset={bottom}>
        <SectionTitle title="Dictionary" />
        <CreditList credits={DICTIONARY_CREDITS} />
        <SectionTitle title="Passages and design" />
        <CreditList credits={OTHER_CREDITS} />
      </ScrollContent>
    </PageLayout>
  );
}
