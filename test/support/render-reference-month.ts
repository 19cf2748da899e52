import { seedReferenceMonth } from './reference-month';
import { renderApp } from './render-app';

/** Opens `path` with Anna owing €24.63. `prepare` runs after the seeding. */
export function renderReferenceMonth(path: string, prepare?) {
  return renderApp({
    path,
    prepare(context) {
      seedReferenceMonth(context.storage);
      prepare?.(context);
    },
  });
}
