// A page cannot open the browser's settings.
import { showToast } from '../../../src/utils/toast';

export const openSettings = async () => showToast('A phone would open its settings now');
