import NativeSlider from '@react-native-community/slider';
import type { ReactElement } from 'react';
import { TARGET, useColors } from './theme';

export interface SliderTrackProps {
  label: string;
  value: number;
  /** The value in words, with its unit. */
  valueText: string;
  min: number;
  max: number;
  step: number;
  disabled?: boolean;
  onChange: (value: number) => void;
  /** The user let go. */
  onCommit?: (value: number) => void;
}

export function SliderTrack(props: SliderTrackProps): ReactElement {
  const colors = useColors();
  return (
    <NativeSlider
      accessibilityLabel={props.label}
      accessibilityValue={{ text: props.valueText }}
      value={props.value}
      minimumValue={props.min}
      maximumValue={props.max}
      step={props.step}
      disabled={props.disabled}
      onValueChange={props.onChange}
      onSlidingComplete={props.onCommit}
      minimumTrackTintColor={colors.accent}
      maximumTrackTintColor={colors.outline}
      thumbTintColor={colors.accent}
      style={{ height: TARGET }}
    />
  );
}
