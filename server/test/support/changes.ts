import { randomUUID } from 'node:crypto';

import { NO_PLACE } from '@/core/stamp/facts';
import { PROFILE_ID } from '@/core/wire/sync';

// Records as a device would push them.

const HEADS = { jpg: 'ffd8ffe0', png: '89504e470d0a1a0a', pdf: '255044462d' };
const BLANK_PROFILE = {
  name: '',
  phone: '',
  email: '',
  website: '',
  licenceNo: '',
  paymentInstructions: '',
  logoName: null,
};

/** A file that begins as its key's format does, and is different for each key. */
export const bytesFor = (key) => Buffer.concat([Buffer.from(HEADS[key.slice(-3)], 'hex'), Buffer.from(key)]);

const change = (kind, data, id = randomUUID()) => ({
  kind,
  id,
  data,
  updatedAt: Date.now(),
  deleted: false,
  baseVersion: null,
  edit: 1,
});

export const profileChange = (details = {}) =>
  change('profile', { ...BLANK_PROFILE, ...details }, PROFILE_ID);

export const jobChange = (details = {}) =>
  change('job', {
    clientName: 'Harbour Cafe',
    clientPhone: '',
    clientEmail: '',
    address: '',
    notes: '',
    amountDue: 8000,
    currency: 'USD',
    status: 'reported',
    createdAt: 1,
    repeatedCaptions: [],
    ...details,
  });

export const photoChange = (job, details = {}) =>
  change('photo', {
    ...NO_PLACE,
    source: 'camera',
    takenAt: Date.parse('2027-01-06T08:18:27Z'),
    localTime: '2027-01-06T14:03:27',
    offsetMinutes: 345,
    dateFormat: 'yyyy-MM-dd',
    lat: -33.86882,
    lng: 151.2093,
    timeReference: null,
    wrongClockAt: null,
    jobLine: null,
    fingerprint: null,
    jobId: job.id,
    phase: 'before',
    caption: '',
    order: 1,
    beforeId: null,
    width: 1920,
    height: 2560,
    createdAt: 1,
    ...details,
  });

export const reportChange = (job, photos, profile = {}) =>
  change('report', {
    jobId: job.id,
    generatedAt: Date.now(),
    snapshot: {
      job: job.data,
      profile: profileChange(profile).data,
      photos: photos.map(({ id, data }) => ({ ...data, id })),
    },
  });

/** The device's next edit of a record. */
export const edited = (last, details, envelope = {}) => ({
  ...last,
  data: { ...last.data, ...details },
  edit: last.edit + 1,
  updatedAt: Date.now(),
  ...envelope,
});

export const deleted = (last) => edited(last, {}, { deleted: true, data: null });
