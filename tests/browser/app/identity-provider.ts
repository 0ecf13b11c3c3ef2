import { createServer, type IncomingMessage, type ServerResponse } from 'node:http';
import { listenOnLoopback } from '@smart-lock/server/testing';
import OidcProvider from 'oidc-provider';

const client = { client_id: 'app', client_secret: 'test secret' };

/** oidc-provider on loopback, with one employee who is always signed in and always agrees. */
export async function startIdentityProvider(email: string) {
  const site = createServer();
  const issuer = `http://127.0.0.1:${await listenOnLoopback(site)}`;
  return {
    env: {
      OIDC_ISSUER: issuer,
      OIDC_CLIENT_ID: client.client_id,
      OIDC_CLIENT_SECRET: client.client_secret,
      OIDC_NAME: 'Office login',
    },
    close: () => site.close().closeAllConnections(),
    /** The lock server's address is known only once it has started with `env`. */
    trust(serverUrl: string) {
      const provider = new OidcProvider(issuer, {
        clients: [{ ...client, redirect_uris: [`${serverUrl}/auth/providers/callback`] }],
        claims: { openid: ['sub'], email: ['email', 'email_verified'], profile: ['name'] },
        ttl: { AccessToken: 600, Grant: 600, IdToken: 600, Interaction: 600, Session: 600 },
        features: { devInteractions: { enabled: false } },
        findAccount: (_, sub) => ({
          accountId: sub,
          claims: () => ({ sub, email, email_verified: true, name: 'Employee' }),
        }),
      });
      async function agree(request: IncomingMessage, response: ServerResponse) {
        const grant = new provider.Grant({ accountId: 'employee', clientId: client.client_id });
        grant.addOIDCScope('openid email profile');
        await provider.interactionFinished(request, response, {
          login: { accountId: 'employee' },
          consent: { grantId: await grant.save() },
        });
      }
      const answer = provider.callback();
      site.on(
        'request',
        (request, response) =>
          void (request.url?.startsWith('/interaction') ? agree : answer)(request, response),
      );
    },
  };
}
