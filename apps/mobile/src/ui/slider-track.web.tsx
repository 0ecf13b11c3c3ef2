import { useEffect, useRef, type ReactElement } from 'react';
import type { SliderTrackProps } from './slider-track';
import { TARGET, useColors } from './theme';

export function SliderTrack({
  label,
  valueText,
  onChange,
  onCommit,
  ...range
}: SliderTrackProps): ReactElement {
  const colors = useColors();
  const input = useRef<HTMLInputElement>(null);
  // React's onChange fires all through a drag. Only the DOM's own change event marks its end.
  useEffect(() => {
    const element = input.current;
    const commit = (): void => onCommit?.(Number(element?.value));
    element?.addEventListener('change', commit);
    return () => element?.removeEventListener('change', commit);
  }, [onCommit]);
  const stroke = (color: string, place: string): string => `linear-gradient(${color} 0 0) ${place} no-repeat`;
  const share = (range.value - range.min) / (range.max - range.min);
  const dimensionLine = [
    stroke(colors.accent, `left / ${share * 100}% 2px`),
    stroke(colors.accent, 'left / 2px 12px'),
    stroke(colors.outline, 'left / 100% 1px'),
    stroke(colors.outline, 'right / 1px 12px'),
  ].join();
  return (
    <input
      {...range}
      ref={input}
      type="range"
      aria-label={label}
      aria-valuetext={valueText}
      onChange={({ target }) => onChange(target.valueAsNumber)}
      style={{ height: TARGET, margin: 0, appearance: 'none', cursor: 'pointer', background: dimensionLine }}
    />
  );
}
