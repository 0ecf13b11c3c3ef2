import type { ReactElement } from 'react';
import { ConfirmHost } from './confirm';
import { Overlay, type OverlayProps } from './overlay';

/** A dialog that is open while it is mounted: `{editing && <Sheet …/>}`. */
export function Sheet({ children, ...props }: OverlayProps): ReactElement {
  return (
    <Overlay {...props}>
      {children}
      <ConfirmHost />
    </Overlay>
  );
}
