import type { NativeStackScreenProps } from '@react-navigation/native-stack';

import type { Phase } from '../../core/jobs';

export type Routes = {
  Jobs: undefined;
  Job: { jobId: string };
  Camera: { jobId: string; phase: Phase };
  Photo: { jobId: string; photoId: string };
  Report: { jobId: string; generate?: boolean };
  Settings: undefined;
  BusinessProfile: undefined;
  StampStyle: undefined;
  Upgrade: undefined;
};

export type ScreenProps<Name extends keyof Routes> = NativeStackScreenProps<Routes, Name>;
