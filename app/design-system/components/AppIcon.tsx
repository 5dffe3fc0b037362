import Ionicons from '@expo/vector-icons/Ionicons';
import type { ReactElement } from 'react';

export type AppIconName = keyof typeof Ionicons.glyphMap;

interface AppIconProps {
  name: AppIconName;
  color: string;
  size?: number;
}

export function isIconName(name: string): name is AppIconName {
  return name in Ionicons.glyphMap;
}

/** A decorative icon. The control around it carries the accessibility label. */
export function AppIcon({ name, color, size = 22 }: AppIconProps): ReactElement {
  return <Ionicons name={name} color={color} size={size} aria-hidden />;
}
