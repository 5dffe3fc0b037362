import type { ReactElement } from 'react';

import { CircleButton } from '../design-system';
import { useAppNavigation } from '../navigators/routes';

export function BackButton(): ReactElement {
  const navigation = useAppNavigation();
  return <CircleButton label="Back" icon="arrow-back" onPress={() => navigation.goBack()} />;
}
