import type { jobs, photos, profiles, reports } from '../services/database/schema';

export type Job = typeof jobs.$inferSelect;
export type Photo = typeof photos.$inferSelect;
export type Report = typeof reports.$inferSelect;
export type BusinessProfile = typeof profiles.$inferSelect;
