import { useId, type ReactElement } from 'react';
import type { DoorView } from '../../view';
import { Hatch } from './hatch';

/** Where the moving parts stand. The style sheet moves them between these poses. */
function poseOf(door: DoorView): 'held' | 'free' | 'stuck' {
  if (door.moving && !door.jammed) return door.moving === 'lock' ? 'held' : 'free';
  if (door.moving || door.stuck) return 'stuck';
  return door.bolt === 'locked' ? 'held' : 'free';
}

/** The door as a floor plan shows it, with the circle that the detail enlarges. */
function Plan({ wall }: { wall: string }): ReactElement {
  return (
    <g>
      <path className="swing" d="M170 152A122 122 0 0 0 48 30" />
      <path className="fine" strokeDasharray="3 4" d="M48 30V146" />
      <path className="line" fill={wall} d="M-2 144H46V164H-2M204 144H172V164H204" />
      <path className="fine" d="M204 138V150l4 3-8 3 4 3V170M46 164H172" />
      <g className="leaf">
        <rect className="line paper" x={48} y={148} width={121} height={9} />
        <rect className="plan-bolt" x={155} y={150.5} width={13} height={4} />
      </g>
      <circle className="line paper" cx={48} cy={152.5} r={3} />
      <path className="fine" d="M46 170V188M172 170V188M42 183H88M130 183H176M43 186l6-6M169 186l6-6" />
      <text x={109} y={186.5} textAnchor="middle">
        900
      </text>
      <text x={64} y={132}>
        INSIDE
      </text>
      <circle className="callout" cx={170} cy={153} r={19} />
      <path className="callout" d="M184 140 224 116" />
    </g>
  );
}

function Deadbolt({ wall, jam }: { wall: string; jam: string }): ReactElement {
  return (
    <>
      <path className="line" fill={wall} d="M100-46H18V-14H56V14H18V46H100" />
      <path className="heavy" d="M18-34V-14M18 14V34" />
      <g className="edge">
        <rect className="line paper" x={-100} y={-28} width={110} height={56} />
        <rect className="fine wash" x={-76} y={-20} width={86} height={40} />
        <path className="line" d="M-34-28V-40" />
        <g transform="translate(-34 -50)">
          <circle className="line paper" r={11} />
          <rect className="line paper knob" x={-16} y={-3.5} width={32} height={7} rx={3.5} />
        </g>
        <g transform="translate(-34 46)">
          <path className="line" d="M0-18V-12" />
          <circle className="line paper" r={12} />
          <path className="heavy knob" d="M0-6V6" />
        </g>
        <g className="bolt">
          <path className="heavy" strokeDasharray="3 3" d="M-100-6H-42" />
          <rect className="slug" x={-44} y={-10} width={52} height={20} rx={1.5} />
          <rect className="slug-jammed" fill={jam} x={-44} y={-10} width={52} height={20} rx={1.5} />
        </g>
        <g transform="translate(-58 6)">
          <g className="gear">
            <circle className="heavy" r={10} strokeDasharray="2.600 2.636" />
            <circle className="line paper" r={8} />
            <path className="fine" d="M-5 0H5M0-5V5" />
          </g>
        </g>
      </g>
    </>
  );
}

function Strike({ wall }: { wall: string }): ReactElement {
  return (
    <>
      <path className="line" fill={wall} d="M100-46H64V26H18V46H100" />
      <rect className="fine wash" x={18} y={-28} width={46} height={54} />
      <path className="coil" d="M54 22V17l-6-2.500 12-5-12-5 12-5-12-5 6-2.500V-14" />
      <g className="edge">
        <rect className="line paper" x={-100} y={-28} width={110} height={56} />
        <rect className="fine wash" x={-56} y={-18} width={66} height={36} />
        <path className="fine" d="M-56 0h4l2-7 4 14 4-14 4 14 4-14 4 14 2-7h6" />
        <path className="line paper" d="M-22-9H38L22 11H-22Z" />
        <path className="heavy" d="M-20-28V-46H-62M-20 28V46H-62" />
      </g>
      <g transform="translate(46 -20)">
        <g className="keeper">
          <path className="slug" d="M4-5H-29V9H-5L4 5Z" />
          <circle className="paper" r={2.5} />
        </g>
      </g>
    </>
  );
}

export function DoorDrawing({ door }: { door: DoorView }): ReactElement {
  const id = useId();
  const [wall, jam] = [`url(#${id}wall)`, `url(#${id}jam)`];
  return (
    <svg
      className="drawing door-drawing"
      viewBox="0 0 410 204"
      aria-hidden
      data-pose={poseOf(door)}
      data-open={door.open}
      data-moving={door.moving !== null}
    >
      <defs>
        <Hatch id={`${id}wall`} />
        <Hatch id={`${id}jam`} gap={5} className="toned" />
        <clipPath id={`${id}lens`}>
          <circle r={84} />
        </clipPath>
      </defs>
      <Plan wall={wall} />
      <g transform="translate(308 100)">
        <circle className="paper" r={84} />
        <g clipPath={`url(#${id}lens)`}>
          {door.type === 'bolt' ? <Deadbolt wall={wall} jam={jam} /> : <Strike wall={wall} />}
        </g>
        <circle className="callout" r={84} />
      </g>
    </svg>
  );
}
