type HapticEffect = 'impact' | 'success' | 'error';

export interface Haptics {
  playEffect(effect: HapticEffect): void;
}
