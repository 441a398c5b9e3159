import {
    HR_DESK,
    approversOf,
    countWaiting,
    isApprover,
    mayDecide,
    queueFor,
} from '../../functions/domain/approvals/approvers.js';

const person = (id, fields) => ({ id, role: 'employee', status: 'active', ...fields });

const requester = person('requester');
const manager = person('manager');
const assignee = person('assignee');
const deputy = person('deputy');
const admin = person('admin', { role: 'hr_admin' });
const standIn = { id: 'deputy', from: '2027-03-08', to: '2027-03-12' };

/** Also checks that those who are named and notified are exactly those who may decide. */
const decidersOf = (parties, today = '2027-03-01') => {
    const routing = { requester, ...parties };
    const { id, ownerId } = queueFor(routing);
    const queue = { id, ownerId, standIn: id === 'manager' ? (parties.standIn ?? standIn) : null };
    const ids = [requester, manager, assignee, deputy, admin]
        .filter((each) => mayDecide(each, { ...routing, queue }, today))
        .map((each) => each.id);
    const named = approversOf({ ...routing, queue, admins: { admin: 'Hana Reyes' } }, today);
    expect(named.map((each) => each.id)).toEqual(ids);
    return ids;
};

test('the assignee comes first, then the manager, then HR', () => {
    expect(decidersOf({ assignee, manager })).toEqual(['assignee']);
    expect(decidersOf({ manager })).toEqual(['manager']);
    expect(decidersOf({})).toEqual(['admin']);
});

test.each(['invited', 'disabled'])('someone %s counts as none', (status) => {
    expect(decidersOf({ assignee: { ...assignee, status }, manager })).toEqual(['manager']);
    expect(decidersOf({ manager: { ...manager, status } }, '2027-03-09')).toEqual(['admin']);
});

test.each([
    ['2027-03-07', ['manager']],
    ['2027-03-08', ['manager', 'deputy']],
    ['2027-03-12', ['manager', 'deputy']],
    ['2027-03-13', ['manager']],
])('on %s a stand-in for 8 to 12 March leaves %j', (today, expected) => {
    expect(decidersOf({ manager }, today)).toEqual(expected);
});

test('a request reassigned to a manager is not their stand-in’s to decide', () => {
    expect(decidersOf({ assignee: manager }, '2027-03-09')).toEqual(['manager']);
});

test('nobody decides their own request, as HR admin, assignee or stand-in', () => {
    expect(decidersOf({ requester: admin })).toEqual([]);
    expect(decidersOf({ assignee: requester, manager })).toEqual(['manager']);
    expect(decidersOf({ requester: deputy, manager }, '2027-03-09')).toEqual(['manager']);
});

describe('the badge', () => {
    const own = { id: 'deputy', ownerId: 'deputy', asked: { manager: { leave: 1 } } };
    const covered = {
        id: 'manager',
        ownerId: 'manager',
        standIn,
        changedAt: 1,
        waiting: { leave: 3, timesheet: 2 },
    };

    test('counts a covered queue during its dates, without one’s own requests', () => {
        expect(countWaiting(deputy, [own, covered], '2027-03-09')).toEqual({ leave: 2, timesheet: 2 });
        expect(countWaiting(deputy, [own, covered], '2027-03-13')).toEqual({});
    });

    test('adds HR’s queue to an admin’s own', () => {
        const queues = ['admin', HR_DESK].map((id) => ({ id, ownerId: id, waiting: { leave: 2 } }));
        expect(countWaiting(admin, queues, '2027-03-09')).toEqual({ leave: 4 });
    });

    test('is there for whoever approves, whatever their role', () => {
        expect(isApprover(manager, [covered], '2027-03-01')).toBe(true);
        expect(isApprover(deputy, [own, covered], '2027-03-09')).toBe(true);
        expect(isApprover(deputy, [own, covered], '2027-03-01')).toBe(false);
    });
});
