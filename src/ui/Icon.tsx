import type { ReactElement } from 'react';
import Svg, { Path } from 'react-native-svg';
import { useColors, type ColorRole } from './theme';

const PATHS = {
  back: 'M15 5l-7 7 7 7',
  check: 'M5 12.5l4.5 4.5L19 7.5',
  lock: 'M6 11h12v9H6zM8.5 11V7.5a3.5 3.5 0 017 0V11',
  pause: 'M6 5h3v14H6zM15 5h3v14h-3z',
  play: 'M8.5 6l10 6-10 6z',
  star: 'M12 3l2.7 5.8 6.3.8-4.6 4.3 1.2 6.3L12 17.1l-5.6 3.1 1.2-6.3L3 9.6l6.3-.8z',
} as const;

export type IconName = keyof typeof PATHS;

interface Props {
  name: IconName;
  size?: number;
  color?: ColorRole;
  filled?: boolean;
}

export function Icon({ name, size = 24, color = 'text', filled }: Props): ReactElement {
  const ink = useColors()[color];
  return (
    <Svg width={size} height={size} viewBox="0 0 24 24" aria-hidden>
      <Path
        d={PATHS[name]}
        fill={filled ? ink : 'none'}
        stroke={ink}
        strokeWidth={2}
        strokeLinecap="round"
        strokeLinejoin="round"
      />
    </Svg>
  );
}
