import { collectDefaultMetrics, Gauge, Histogram, Registry } from 'prom-client';
import type { Engine } from './engine';
import type { JobStore } from './job-store';

export interface Metrics {
  observeRequest(labels: { method: string; route: string; status: number }, seconds: number): void;
  contentType: string;
  text(): Promise<string>;
}

export function createMetrics(engine: Engine, jobs: JobStore): Metrics {
  const registry = new Registry();
  collectDefaultMetrics({ register: registry });
  const requests = new Histogram({
    name: 'smart_lock_request_seconds',
    help: 'Time to answer a request. Long polls include their wait.',
    labelNames: ['method', 'route', 'status'],
    buckets: [0.001, 0.005, 0.025, 0.1, 0.5, 2.5, 10, 60],
    registers: [registry],
  });
  const gauge = (name: string, help: string, labelNames: string[] = []): Gauge =>
    new Gauge({ name: `smart_lock_${name}`, help, labelNames, registers: [registry] });
  const connections = gauge('database_connections', "This process's pool; `waiting` counts queries.", [
    'state',
  ]);
  const databaseUp = gauge('database_up', '1 while the database answers.');
  const queued = gauge('jobs', 'Background jobs of all processes.', ['queue', 'state']);

  return {
    observeRequest: (labels, seconds) => requests.observe(labels, seconds),
    contentType: registry.contentType,
    async text() {
      for (const [state, count] of Object.entries(engine.usage())) connections.set({ state }, count);
      const counts = await jobs.counts().catch(() => undefined);
      databaseUp.set(counts ? 1 : 0);
      queued.reset();
      for (const { count, ...labels } of counts ?? []) queued.set(labels, count);
      return registry.metrics();
    },
  };
}
