import { describeMoment } from '@smart-lock/access';
import type { ReactElement } from 'react';
import { useAction } from '../../lib/queries';
import { usePhone } from '../../lib/use-phone';
import { phone } from '../../platform/phone';
import { ports } from '../../platform/ports';
import { Banner } from '../../ui';

/** A restore undoes whatever was revoked after the backup, so each owner is asked to look. */
export function RestoreBanner(): ReactElement | null {
  const since = usePhone((state) => state.user?.reviewAccessSince);
  const finish = useAction(async () => phone.session.setUser(await phone.api.finishAccessReview()));
  if (!since) return null;
  return (
    <Banner
      tone="open"
      message={`This server was restored from a backup of ${describeMoment(Date.parse(since), ports.device.timezone())}.`}
      detail="Changes since then are gone. Review who can open your doors, under each lock's Sharing."
      action={{ label: "I've reviewed them", busy: finish.isPending, onPress: finish.mutate }}
    />
  );
}
