import type { ReactElement, ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { ContactView } from './ContactView';
import type { ContactListener } from './types';

interface Props {
  /** Contacts above this height on the screen are not taps. The children are laid out below it. */
  top: number;
  onContact: (side: 'L' | 'R', stampMs: number) => void;
  children: ReactNode;
}

/**
 * One view over the whole screen, because views side by side lose fingers: Android sends a second finger
 * to the first one's view, and iOS sends every finger to each of them.
 */
export function TouchSurface({ top, onContact, children }: Props): ReactElement {
  const { width } = useWindowDimensions();
  const report: ContactListener = ({ pageX, pageY }, stampMs) => {
    if (pageY >= top) onContact(pageX < width / 2 ? 'L' : 'R', stampMs);
  };
  return (
    <ContactView onContact={report}>
      <View style={{ height: top }} />
      {children}
    </ContactView>
  );
}
