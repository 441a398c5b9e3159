// Importing employees or payslips from a file.
export { continueImport, startImport } from './job.js';
export { previewImport } from './plan.js';
