import { CircleDot, Plus } from 'lucide-react';
import type { ReactElement } from 'react';
import type { BridgeView, HouseView } from '../../view';
import { Button, Section, Switch } from '../controls';
import { BridgeDrawing } from '../drawings/bridge';
import { addBridge, changeBridge } from '../store';

const STATUS: Record<BridgeView['status'], { words: string; tone: string }> = {
  unplugged: { words: 'Unplugged', tone: 'soft' },
  unpaired: { words: 'Press its button to pair', tone: 'soft' },
  pairing: { words: 'Ready to pair', tone: 'open' },
  online: { words: 'Online', tone: 'good' },
  offline: { words: 'Connecting', tone: 'open' },
  revoked: { words: 'Removed by its owner', tone: 'danger' },
};

function Bridge({ bridge: { id, hardwareId, status } }: { bridge: BridgeView }): ReactElement {
  const plugged = status !== 'unplugged';
  return (
    <article className="bridge" aria-label={`Bridge ${id}`} data-tone={STATUS[status].tone}>
      <BridgeDrawing status={status} />
      <div>
        <strong role="status">{STATUS[status].words}</strong>
        <p className="caption">{hardwareId}</p>
        <div className="row">
          <Switch label="Plugged in" on={plugged} onChange={(power) => changeBridge(id, { power })} />
          <Button
            className="bare"
            icon={CircleDot}
            disabled={!plugged}
            onClick={() => changeBridge(id, { button: true })}
          >
            Button
          </Button>
        </div>
      </div>
    </article>
  );
}

export function Bridges({ bridges, wifi }: Pick<HouseView, 'bridges' | 'wifi'>): ReactElement {
  const add = (
    <Button className="bare" icon={Plus} aria-label="Add a bridge" onClick={addBridge}>
      Bridge
    </Button>
  );
  return (
    <Section title="Bridges" actions={add}>
      <div className="panel list">
        {bridges.length === 0 && (
          <p className="empty">A bridge lets the phone reach the doors from anywhere.</p>
        )}
        {bridges.map((bridge) => (
          <Bridge key={bridge.id} bridge={bridge} />
        ))}
        <dl className="wifi">
          <dt className="caption">Wi-Fi name</dt>
          <dd className="mono">{wifi.ssid}</dd>
          <dt className="caption">Password</dt>
          <dd className="mono">{wifi.password}</dd>
        </dl>
      </div>
    </Section>
  );
}
