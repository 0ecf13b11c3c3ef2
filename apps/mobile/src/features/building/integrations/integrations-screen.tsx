import type { ReactElement } from 'react';
import { SiteScreen } from '../parts/site-screen';
import { ApiKeys } from './api-keys';
import { Webhooks } from './webhooks';

export function IntegrationsScreen(): ReactElement {
  return (
    <SiteScreen title="Integrations" width="form">
      {(site) => (
        <>
          <ApiKeys site={site} />
          <Webhooks site={site} />
        </>
      )}
    </SiteScreen>
  );
}
