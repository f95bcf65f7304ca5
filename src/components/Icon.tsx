import Ionicons from '@expo/vector-icons/Ionicons';

export type IconName = keyof typeof Ionicons.glyphMap;

export const iconFont = Ionicons.font;

/** Always decoration: the control around it carries the name. */
export function Icon({ name, color, size = 22 }: { name: IconName; color: string; size?: number }) {
  return <Ionicons name={name} color={color} size={size} aria-hidden />;
}
