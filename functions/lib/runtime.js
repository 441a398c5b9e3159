// Options for every function. They must be set before the first one is defined.
import { setGlobalOptions } from 'firebase-functions/options';
import { region } from './settings.js';

setGlobalOptions({ memory: '512MiB', timeoutSeconds: 120, region });
