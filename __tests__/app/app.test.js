import { execFile } from 'node:child_process';
import { format, promisify } from 'node:util';
import { act, fireEvent, screen, waitFor, within } from '@testing-library/react-native/pure';
import { AccessibilityInfo, Modal, RefreshControl } from 'react-native';
import { LongList } from '../../src/components/kit';
import strings from '../../src/i18n/en/common.json';
import { showToast } from '../../src/utils/toast';
import { followLink, launch, press, settle, signIn } from './phone';
import { newDevice } from './standIns';

// A first run compiles each screen as it opens, and may seed the demo company.
jest.setTimeout(600_000);

let known;
let close;
const complaints = [];

for (const level of ['warn', 'error']) {
    console[level] = (...words) => complaints.push(format(...words));
}

const openModals = () => screen.UNSAFE_queryAllByType(Modal).filter(({ props }) => props.visible);

const isOpen = (route) =>
    screen.UNSAFE_root.findAll(({ props }) => props.route?.name === route && props.navigation?.isFocused())
        .length > 0;

beforeAll(async () => {
    const { stdout } = await promisify(execFile)('node', ['__tests__/app/companies.mjs']);
    known = JSON.parse(stdout.trim().split('\n').at(-1));
});

beforeEach(() => {
    close = launch(newDevice(known.site));
});

afterEach(async () => {
    await close();
    expect(complaints.splice(0)).toEqual([]);
});

test('an employee signs in and clocks in, and a screen reader hears of errors', async () => {
    await press('Sign in');
    await waitFor(() => expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalled());

    await signIn(known.employee);
    await press('Clock In');
    await screen.findByRole('button', { name: 'Clock Out' });
    followLink('/attendance');
    await screen.findAllByText(/Quayside/);
});

test('a sheet in a sheet shares its Modal, closes first, and steps aside for another screen', async () => {
    await signIn(known.hr);
    followLink(known.stops.signedIn.find(({ route }) => route === 'HolidayCalendar').path);
    await press('Add holiday');
    await press(/^Date: /);
    await screen.findByRole('button', { name: 'Done' });
    expect(openModals()).toHaveLength(1);

    fireEvent(openModals()[0], 'requestClose');
    expect(screen.queryByRole('button', { name: 'Done' })).toBeNull();
    await press('Date: Choose');
    await press('Done');
    await screen.findByRole('button', { name: /^Date: .*\d{4}/ });

    followLink('/notifications');
    expect(openModals()).toHaveLength(0);
    await press('Back');
    await screen.findByRole('button', { name: /^Date: .*\d{4}/ });
});

test('a toast shows over an open sheet, and outlasts it', async () => {
    await signIn(known.employee);
    followLink('/profile');
    await press('Sign out');
    act(() => showToast('Key copied'));
    expect(within(openModals()[0]).queryAllByText('Key copied')).toHaveLength(1);

    fireEvent(openModals()[0], 'requestClose');
    expect(openModals()).toHaveLength(0);
    expect(screen.queryAllByText('Key copied')).toHaveLength(1);
});

test('a screen that goes back late, as after a slow save, closes no other screen', async () => {
    await signIn(known.employee);
    followLink('/my-changes');
    const [{ props }] = screen.UNSAFE_root.findAll(
        ({ props: { route, navigation } }) => route?.name === 'MyChanges' && navigation,
    );
    followLink('/notifications');

    act(props.navigation.goBack);
    act(props.navigation.goBack);
    expect(isOpen('Notifications')).toBe(true);
    await press('Back');
    expect(isOpen('Home')).toBe(true);
});

test('a list keeps its rows and says so when its next page or a refresh fails', async () => {
    const list = () => screen.UNSAFE_getByType(LongList).props;
    await signIn(known.hr);
    followLink('/admin/audit-log');
    await settle();
    const { length } = list().data;

    const outage = jest.spyOn(globalThis, 'fetch').mockRejectedValue(new TypeError('Network request failed'));
    try {
        screen.UNSAFE_getAllByType(RefreshControl).at(-1).props.onRefresh();
        await screen.findByText(strings.refusals.serverFailed);
        list().onEndReached();
        await screen.findByText(strings.state.failed);
        expect(list().data).toHaveLength(length);
    } finally {
        outage.mockRestore();
    }
    await press('Retry');
    await waitFor(() => expect(list().data.length).toBeGreaterThan(length));
});

test('every route opens', async () => {
    const visit = async ({ route, path }) => {
        followLink(path);
        await settle();
        if (route === 'Payslip') {
            await press('Use device lock');
            await screen.findAllByText('Net pay');
        }
        const failures = [strings.crash.title, strings.state.failed].filter(
            (words) => screen.queryAllByText(words).length > 0,
        );
        expect({ route, isOpen: isOpen(route), failures }).toEqual({ route, isOpen: true, failures: [] });
        screen.queryAllByLabelText('Back').forEach((button) => fireEvent.press(button));
    };

    await screen.findByLabelText('Work e-mail');
    for (const stop of known.stops.signedOut) {
        await visit(stop);
    }
    await signIn(known.hr);
    for (const stop of known.stops.signedIn) {
        await visit(stop);
    }
});
