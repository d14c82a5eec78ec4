import { trigger } from 'react-native-haptic-feedback';

export function lightTap(): void {
  trigger('impactLight');
}
