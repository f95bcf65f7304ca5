import type { NativeStackNavigationProp, NativeStackScreenProps } from '@react-navigation/native-stack';

import type { Phase } from '@/core/jobs';

export type Routes = {
  Jobs: undefined;
  Job: { jobId: string };
  Camera: { jobId: string; phase: Phase };
  AllPhotos: { jobId: string; phase: Phase };
  Photo: { jobId: string; photoId: string };
  Report: { jobId: string; generate?: boolean };
  Settings: undefined;
  BusinessProfile: undefined;
  StampStyle: undefined;
  Upgrade: undefined;
  SignIn: undefined;
  Account: undefined;
  PaymentsSetup: undefined;
  Versions: undefined;
  PortalLink: { jobId: string };
};

export type ScreenProps<Name extends keyof Routes> = NativeStackScreenProps<Routes, Name>;

/** The stack, for a part that is used on more than one screen. */
export type Navigator = Pick<NativeStackNavigationProp<Routes>, 'navigate' | 'replace' | 'goBack'>;
