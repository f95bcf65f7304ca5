// Answers in the place of the server, with the account of the frozen records. No request leaves the process.
import axios, { AxiosError } from 'axios';
import { NativeModules } from 'react-native';

import { fixtureJson } from '@/tests/support/fixtures';
import { phone } from './phone';

const { account } = fixtureJson('records-1.0.0/pull.json');

/** A development build has no `hostUri` and no `location`. It knows only where its script came from. */
export const DEVELOPMENT_HOST = 'laptop.test';
NativeModules.SourceCode.getConstants = () => ({ scriptURL: `http://${DEVELOPMENT_HOST}:8081/index.bundle` });

export const backend = phone.state(() => ({
  isTest: true,
  isDown: false,
  requests: [],
  clock: () => Date.now(),
}));

const ANSWERS = {
  '/auth/options': () => ({ email: true, social: null, isTest: backend.isTest }),
  '/auth/token': () => ({ token: 'token', account }),
  '/sync/pull': () => ({
    records: [],
    gaps: [],
    cursor: '',
    more: false,
    serverTime: backend.clock(),
    account,
  }),
};

axios.defaults.adapter = async (config) => {
  backend.requests.push(config);
  if (backend.isDown) throw new AxiosError('Network Error', AxiosError.ERR_NETWORK, config);
  return { status: 200, data: ANSWERS[config.url](), headers: {}, config };
};

export const requestsTo = (path) => backend.requests.filter(({ url }) => url === path);
