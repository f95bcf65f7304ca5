import type { jobs, photos, profiles, reports } from '@/src/services/database/schema';
import type { publishes, syncRecords, versions } from '@/src/services/database/syncSchema';

export type Job = typeof jobs.$inferSelect;
export type Photo = typeof photos.$inferSelect;
export type Report = typeof reports.$inferSelect;
export type BusinessProfile = typeof profiles.$inferSelect;
export type SyncRow = typeof syncRecords.$inferSelect;
export type Version = typeof versions.$inferSelect;
export type QueuedPublish = typeof publishes.$inferSelect;
