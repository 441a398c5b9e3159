// Chat's actions. None is audited.
export * from './groups.js';
export * from './sendMessage.js';
