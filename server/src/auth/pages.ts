import { markup } from '@/core/markup';
import { notice, type Page } from '../pages/page';
import { CODE_MINUTES } from './mailer';
import type { SignIn } from './signIns';

interface Step {
  baseUrl: string;
  signIn: SignIn;
  email: string;
  error?: string;
}

export function emailPage({ baseUrl, signIn, email, error }: Step): Page {
  return {
    title: 'Sign in',
    body: markup`<form class="card" method="post" action="${baseUrl}/auth/email">
<h1>Sign in</h1>
<p class="hint">We will email you a code. There is no password.</p>
${error !== undefined && notice('error', error)}
<input type="hidden" name="id" value="${signIn.id}">
<label class="label">Email<input name="email" value="${email}" inputmode="email" autocomplete="email" autocapitalize="none" required autofocus></label>
<button>Send code</button>
</form>`,
  };
}

export function codePage({ baseUrl, signIn, email, error }: Step, isPrinted: boolean): Page {
  const whereItIs = isPrinted ? 'printed in the test server’s terminal' : `sent to ${email}`;
  return {
    title: 'Enter your code',
    leadsTo: [signIn.redirectUri],
    body: markup`<form class="card" method="post" action="${baseUrl}/auth/code">
<h1>Enter your code</h1>
<p class="hint">A six-digit code was ${whereItIs}. It works for ${CODE_MINUTES} minutes.</p>
${error !== undefined && notice('error', error)}
<input type="hidden" name="id" value="${signIn.id}">
<input type="hidden" name="email" value="${email}">
<label class="label">Code<input name="code" inputmode="numeric" autocomplete="one-time-code" required autofocus></label>
<button>Sign in</button>
<button class="secondary" formaction="${baseUrl}/auth/email" formnovalidate>Send a new code</button>
<button class="secondary" formaction="${baseUrl}/auth/change-email" formnovalidate>Use another address</button>
</form>`,
  };
}
