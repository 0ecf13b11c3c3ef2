import type { ReactElement } from 'react';

/** The diagonal lines that mark something cut through: a wall, a building, a jammed bolt. */
export function Hatch({
  id,
  gap = 6,
  className = 'fine',
}: {
  id: string;
  gap?: number;
  className?: string;
}): ReactElement {
  return (
    <pattern id={id} width={gap} height={gap} patternUnits="userSpaceOnUse" patternTransform="rotate(45)">
      <rect className="paper" width={gap} height={gap} />
      <path className={className} d={`M${gap / 2} 0V${gap}`} />
    </pattern>
  );
}
