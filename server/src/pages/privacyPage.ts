import type { FastifyInstance } from 'fastify';

import { DAY_MS, DELETED_RETENTION_MS } from '@/core/limits';
import { markup } from '@/core/markup';
import { DELETE_ACCOUNT_PATH, PRIVACY_PATH } from '@/core/wire/account';
import type { Backend } from '../backend';
import type { Config } from '../config';
import { publicUrl } from '../http/addresses';
import { sendPage, type Page } from './page';

const privacyPage = ({ operator, oidc }: Config, baseUrl: string): Page => ({
  title: 'Privacy policy',
  body: markup`<div class="card"><h1>Privacy policy</h1>
<p>Job Documentation shows no advertising, has no analytics, and does not track you.</p>
<h2>Without an account</h2>
<p>Your jobs, photos, reports and business profile stay on your device, and in any backup that the device makes. They leave it only when you share or export them.</p>
<p>The app uses the camera to take job photos, and reads your position while a job is open, to stamp it on them. A photo or report that you share carries that time and position. Of your photo library, it sees only what you pick.</p>
<h2>With an account</h2>
<p>This server stores your email address and plan. With Pro it also stores your business profile and the jobs that you sync: clients’ names, contact details and addresses, notes, amounts, reports, and photos with their time and position. They are used only to sync your devices and to serve your client links.</p>
<p>The server’s log holds the network address and the kind of each request.</p>
<h2>Who else sees it</h2>
<p>Anyone who has a client link sees that report and its photos, until the link expires or you revoke it. Its views are counted.</p>
<p>A sign-in code passes through the operator’s mail service.${oidc !== null && ` If you sign in with ${oidc.name}, only your email address is taken from it.`} Card details go to the payment provider and never reach this server, which keeps each payment’s amount, time and reference.</p>
<h2>Deleting</h2>
<p>A deleted job or photo is removed for good after ${DELETED_RETENTION_MS / DAY_MS} days. Payment records stay as long as the account.</p>
<p>Delete all data, in the app’s Settings, erases the device’s data and the account at once. You can also <a href="${baseUrl}${DELETE_ACCOUNT_PATH}">delete your account here</a>. Copies can remain in the operator’s backups until those are replaced. Export all data gives you a copy first.</p>
${operator !== null && markup`<h2>Contact</h2><p class="typed" dir="auto">This server is run by ${operator}</p>`}
</div>`,
});

export function privacyRoutes(pages: FastifyInstance, { config }: Backend): void {
  pages.get(PRIVACY_PATH, (request, reply) =>
    sendPage(config, reply, privacyPage(config, publicUrl(config, request))),
  );
}
