export { continueImport, startImport } from './job.js';
export { previewImport } from './plan.js';
