import { once } from 'node:events';
import { Worker } from 'node:worker_threads';

const WORKER = new URL('./worker.js', import.meta.url);

/**
 * Fills each { set, order } on a pool of threads, and resolves with the results in the jobs' order.
 * A thread takes the next job when it is free, because one board can take 1,000 times another.
 */
export async function runJobs(jobs, threadCount, onProgress = () => {}) {
  const results = new Array(jobs.length);
  const workers = Array.from(
    { length: Math.min(threadCount, jobs.length) },
    () => new Worker(WORKER),
  );
  let started = 0;
  let finished = 0;

  async function keepBusy(worker) {
    while (started < jobs.length) {
      const index = started++;
      worker.postMessage(jobs[index]);
      [results[index]] = await once(worker, 'message');
      onProgress(++finished);
    }
  }

  try {
    await Promise.all(workers.map(keepBusy));
    return results;
  } finally {
    await Promise.all(workers.map((worker) => worker.terminate()));
  }
}
