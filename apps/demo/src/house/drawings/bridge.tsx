import type { ReactElement } from 'react';
import type { BridgeView } from '../../view';

export function BridgeDrawing({ status }: { status: BridgeView['status'] }): ReactElement {
  return (
    <svg className="drawing bridge-drawing" viewBox="0 0 96 72" aria-hidden data-status={status}>
      <path className="heavy" d="M12 6V66" />
      <path className="fine" d="M4 18l8-8M4 30l8-8M4 42l8-8M4 54l8-8M4 66l8-8" />
      <g className="plug">
        <path className="heavy" d="M6 30H16M6 42H16" />
        <rect className="line paper" x={15} y={14} width={36} height={44} rx={2} />
        <circle className="fine" cx={33} cy={43} r={7} />
        <circle className="lamp" cx={33} cy={25} r={3} />
      </g>
      <path className="waves" d="M60 28a12 12 0 0 1 0 16M67 22a21 21 0 0 1 0 28M74 16a30 30 0 0 1 0 40" />
    </svg>
  );
}
