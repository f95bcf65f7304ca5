import { selectJob } from '@/src/services/jobs/jobs';

export const findJob = ({ database }, id) => database.read((db) => selectJob(db, id));
