import type { ReactElement } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';

import { useColors } from '../theme';
import { RADIUS, SPACING } from '../tokens/dimensions';
import { useAnnouncement } from '../useAnnouncement';
import { AppIcon, type AppIconName } from './AppIcon';
import { AppText } from './AppText';
import { PillButton, type ButtonAction } from './PillButton';
import { Column } from './Stack';

export interface Notice {
  message: string;
  tone?: 'info' | 'error' | 'success';
  icon?: AppIconName;
  action?: ButtonAction;
}

/** With very large text the message scrolls, so that the controls below it stay on screen. */
const MAXIMUM_HEIGHT_RATIO = 0.22;

const DEFAULT_ICONS = {
  info: 'information-circle',
  error: 'alert-circle',
  success: 'checkmark-circle',
} as const;

export function NoticeBanner({ message, tone = 'info', icon, action }: Notice): ReactElement {
  const colors = useColors();
  const { fill, text } = {
    info: { fill: colors.card, text: colors.text },
    error: colors.missed,
    success: colors.correct,
  }[tone];

  const maxHeight = useWindowDimensions().height * MAXIMUM_HEIGHT_RATIO;
  useAnnouncement(message);

  return (
    <View role="alert" style={[styles.banner, { backgroundColor: fill }]}>
      <AppIcon
        name={icon ?? DEFAULT_ICONS[tone]}
        color={tone === 'info' ? colors.accentText : text}
      />
      <Column isFlexible align="flex-start" gap="sm">
        <ScrollView
          nestedScrollEnabled
          alwaysBounceVertical={false}
          style={{ maxHeight, alignSelf: 'stretch' }}
        >
          <AppText variant="secondary" color={text}>
            {message}
          </AppText>
        </ScrollView>
        {action && <PillButton {...action} isCompact />}
      </Column>
    </View>
  );
}

const styles = StyleSheet.create({
  banner: { flexDirection: 'row', gap: SPACING.md, padding: SPACING.md, borderRadius: RADIUS.tile },
});
