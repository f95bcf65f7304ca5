import { portalLinkSchema, type PublishRequest } from '@/core/wire/portal';
import type { Http } from './http';

export const createLink = async (http: Http, request: PublishRequest) =>
  portalLinkSchema.parse((await http.post('/portal-links', request)).data);

export const revokeLink = async (http: Http, linkId: string) =>
  portalLinkSchema.parse((await http.delete(`/portal-links/${linkId}`)).data);
