import { pullResponseSchema, pushResponseSchema, type Change } from '@/core/wire/sync';
import type { Http } from './http';

export const sendChanges = async (http: Http, changes: Change[]) =>
  pushResponseSchema.parse((await http.post('/sync/push', { changes })).data).results;

export const fetchChanges = async (http: Http, since: string) =>
  pullResponseSchema.parse((await http.get('/sync/pull', { params: { since } })).data);
