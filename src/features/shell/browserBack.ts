import type { NavigationContainerRef } from '@react-navigation/native';
import type { Ref } from 'react';
import type { StackParams } from '../../shared/navigation';

/** For the navigation container. */
export interface BackProps {
  ref?: Ref<NavigationContainerRef<StackParams>>;
  onStateChange?: () => void;
}

/** On a phone the navigators and sheets answer the system's Back by themselves. */
export function useBrowserBack(): BackProps {
  return {};
}
