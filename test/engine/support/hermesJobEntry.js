import { runJob } from '../../../scripts/replay/runJob.js';

export default function runJobEntry({ source, job }) {
  return runJob(source, job);
}
