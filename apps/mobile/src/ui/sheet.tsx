import type { ReactElement } from 'react';
import { Notices } from './notices';
import { Overlay, type OverlayProps } from './overlay';

/** A dialog that is open while it is mounted: `{editing && <Sheet …/>}`. */
export function Sheet(props: OverlayProps): ReactElement {
  return <Overlay {...props} above={<Notices />} />;
}
