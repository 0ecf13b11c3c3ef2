import type { ReactElement } from 'react';
import { Column, Inline } from './layout';
import { SliderTrack, type SliderTrackProps } from './slider-track';
import { Text } from './text';

interface SliderProps extends Omit<SliderTrackProps, 'valueText'> {
  format: (value: number) => string;
  hint?: string;
}

export function Slider({ format, hint, ...track }: SliderProps): ReactElement {
  const valueText = format(track.value);
  return (
    <Column gap="none">
      <Inline justify="space-between">
        <Text variant="label">{track.label}</Text>
        <Text variant="mono" tone="accent">
          {valueText}
        </Text>
      </Inline>
      <SliderTrack {...track} valueText={valueText} />
      {hint !== undefined && <Text variant="small">{hint}</Text>}
    </Column>
  );
}
