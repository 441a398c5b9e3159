// The real app on the emulators, with stand-ins handed in for the phone's adapters.
import { createRoot } from 'react-dom/client';
import App from '../../src/App';
import { openEmulatedFirebase } from '../emulatedFirebase';
import './page.css';
import DevPanel from './panel/DevPanel';
import * as standIns from './standIns';

const firebase = openEmulatedFirebase(process.env.EMULATORS);

createRoot(document.getElementById('phone')).render(<App firebase={firebase} device={standIns} />);

const panel = createRoot(document.getElementById('panel'));
const wideWindow = matchMedia('(min-width: 900px)');
const drawPanel = () => panel.render(wideWindow.matches ? <DevPanel /> : null);
wideWindow.addEventListener('change', drawPanel);
drawPanel();
