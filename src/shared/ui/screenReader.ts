import { useEffect, useState } from 'react';
import { AccessibilityInfo } from 'react-native';
import { reported } from '../errors';

export function useScreenReader(): boolean {
  const [on, setOn] = useState(false);
  useEffect(() => {
    AccessibilityInfo.isScreenReaderEnabled().then(setOn, reported('looking for a screen reader'));
    const changes = AccessibilityInfo.addEventListener('screenReaderChanged', setOn);
    return () => changes.remove();
  }, []);
  return on;
}
