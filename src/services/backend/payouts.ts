import { onboardingResponseSchema, paymentsStatusSchema } from '@/core/wire/portal';
import type { Http } from './http';

export const fetchPaymentsStatus = async (http: Http) =>
  paymentsStatusSchema.parse((await http.get('/payments/status')).data);

export const switchTips = async (http: Http, tipsEnabled: boolean) =>
  paymentsStatusSchema.parse((await http.put('/payments/tips', { tipsEnabled })).data);

export const fetchOnboardingUrl = async (http: Http) =>
  onboardingResponseSchema.parse((await http.post('/payments/onboarding', {})).data).url;
