import type { LucideIcon, LucideProps } from 'lucide-react-native';
import { memo, type ReactNode } from 'react';

function IconContent({
  icon: Icon,
  ...iconProps
}: LucideProps & { icon: LucideIcon }): ReactNode {
  return <Icon {...iconProps} />;
}

/** An icon that does not rebuild its SVG each time its button renders. */
export const MemoizedIcon = memo(IconContent);
