import {
  accountSchema,
  signInOptionsSchema,
  tokenResponseSchema,
  type TokenRequest,
} from '@/core/wire/account';
import type { Http } from './http';

export const fetchSignInOptions = async (http: Http) =>
  signInOptionsSchema.parse((await http.get('/auth/options')).data);

export const exchangeGrant = async (http: Http, request: TokenRequest) =>
  tokenResponseSchema.parse((await http.post('/auth/token', request)).data);

export const sendReceipt = async (http: Http, receipt: string) =>
  accountSchema.parse((await http.post('/account/purchase', { receipt })).data);

export const closeSession = (http: Http): Promise<unknown> => http.delete('/account/session');

export const eraseAccount = (http: Http): Promise<unknown> => http.delete('/account');
