// Moves this process to another database of the emulator, named by OWN_DATABASE. No trigger
// runs there, and its locks hold up nobody else. Import this before anything is read.
import './attach.mjs';
import { db } from '../../functions/lib/admin.js';

db.settings({ databaseId: process.env.OWN_DATABASE ?? 'apart' });
