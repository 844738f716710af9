import { useEffect } from 'react';
import { useServices } from '../../../services';
import type { AlarmSound } from './alarm';

export function useRepeatingSound(sound: AlarmSound, isPlaying: boolean): void {
  const { alarm } = useServices();
  useEffect(() => (isPlaying ? alarm.playSound(sound, { isRepeating: true }) : undefined), [alarm, sound, isPlaying]);
}
