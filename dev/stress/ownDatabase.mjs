// Moves this process to a second database of the emulator. No trigger there finishes a killed server's work
// for it, and the locks that it leaves hold up nobody else. Import this before anything is read.
import '../stack/attach.mjs';
import { db } from '../../functions/lib/admin.js';

db.settings({ databaseId: 'stopped-server' });
