// Every route, with its address for someone whose records `findRecords` has found.
import { db } from '../../functions/lib/admin.js';
import { readList } from '../../functions/lib/store.js';
import { dayIn } from '../../functions/lib/zone.js';

// A record that a company does not have yet is asked for all the same, which shows its "gone" state.
const MISSING = { id: 'missing' };

/** A record of each kind that this employee may open. */
export const findRecords = async ({ orgId, id }) => {
    const org = `orgs/${orgId}`;
    const own = `${org}/employees/${id}`;
    const last = async (collection, ...where) =>
        (await readList(db, { collection, where, limit: 200 })).at(-1) ?? MISSING;
    const waiting = (kind) =>
        last(`${org}/approvals`, ['ownerId', '==', id], ['kind', '==', kind], ['status', '==', 'pending']);
    const today = dayIn('Europe/London', Date.now());
    const report = await last(`${org}/employees`, ['managerId', '==', id], ['status', '==', 'active']);
    return {
        today,
        colleagueId: report === MISSING ? id : report.id,
        day: (await last(`${own}/attendanceEvents`)).day ?? today,
        period: (await last(`${org}/payroll`, ['publishedCount', '>', 0])).period ?? today.slice(0, 7),
        calendarId: (await db.doc(`${org}/catalog/holidays`).get()).get('defaultId') ?? MISSING.id,
        leave: await last(`${own}/leaveRequests`),
        payslip: await last(`${own}/payslips`),
        conversation: await last(
            `${org}/conversations`,
            ['memberIds', 'array-contains', id],
            ['kind', '==', 'group'],
        ),
        announcement: await last(`${org}/announcements`, ['audience', 'array-contains', 'everyone']),
        approvals: await Promise.all(['leave', 'timesheet', 'correction'].map(waiting)),
    };
};

export const signedOutStops = {
    SignIn: 'sign-in',
    GetStarted: 'get-started',
    SignUp: 'sign-up',
    InvitationLink: 'invitation',
    ForgotPassword: 'forgot-password',
};

/** A route with several addresses has a list of them. */
export const staffStops = (records) => ({
    Home: '',
    Attendance: 'attendance',
    AttendanceDay: `attendance/days/${records.day}`,
    Correction: `attendance/correct/${records.day}`,
    EmployeeAttendance: `attendance/people/${records.colleagueId}`,
    Leave: 'leave',
    LeaveForm: 'leave/apply',
    LeaveRequest: `leave/requests/${records.leave.id}`,
    WhoIsOut: 'leave/who-is-out',
    MyHolidays: 'leave/holidays',
    Timesheet: 'timesheet',
    Approvals: 'approvals',
    Approval: records.approvals.filter((each) => each !== MISSING).map(({ id }) => `approvals/${id}`),
    StandIn: 'stand-in',
    Payslips: 'payslips',
    Payslip: `payslips/${records.payslip.id}`,
    Directory: 'directory',
    Person: `people/${records.colleagueId}`,
    OrgTree: 'org-tree',
    Chat: 'chat',
    Conversation: `chat/${records.conversation.id}`,
    ConversationDetails: `chat/${records.conversation.id}/details`,
    NewConversation: 'new-chat',
    NewGroup: 'new-group',
    Updates: 'updates',
    Announcement: `updates/${records.announcement.id}`,
    Notifications: 'notifications',
    Profile: 'profile',
    MyChanges: 'my-changes',
    Security: 'security',
    AuthenticatorSetup: 'security/authenticator',
    PhoneAuthenticator: 'security/codes',
    RecoveryCodes: 'security/recovery',
    ChangePassword: 'security/password',
    ApprovalPrompt: `security/requests/${MISSING.id}`,
});

export const hrStops = ({ colleagueId, calendarId, period, today }) => ({
    Admin: 'admin',
    Employees: 'admin/employees',
    EmployeeDetail: `admin/employees/${colleagueId}`,
    EmployeeForm: 'admin/employee-form',
    EmployeeLeave: `admin/employees/${colleagueId}/leave`,
    Leaver: `admin/employees/${colleagueId}/leaver`,
    Import: ['admin/import/employees', 'admin/import/payslips'],
    Departments: 'admin/departments',
    DepartmentForm: 'admin/department-form',
    OrganizationSettings: 'admin/organization',
    Sites: 'admin/sites',
    SiteForm: 'admin/site',
    MissingClockOuts: 'admin/missing-clock-outs',
    LeaveTypes: 'admin/leave-types',
    LeaveType: 'admin/leave-types/edit',
    Holidays: 'admin/holidays',
    HolidayCalendar: `admin/holidays/${calendarId}`,
    LoadHolidays: `admin/holidays/${calendarId}/load/${today.slice(0, 4)}`,
    Payroll: 'admin/payroll',
    PayrollEntry: `admin/payroll/${period}/${colleagueId}`,
    PayslipForm: `admin/payroll/${period}/${colleagueId}/draft`,
    Announcements: 'admin/announcements',
    AnnouncementForm: 'admin/announcements/write',
    Banners: 'admin/banners',
    MonthEnd: 'admin/month-end',
    Exports: 'admin/exports',
    AuditLog: 'admin/audit-log',
});

/** Gives `{ route, name, path }` for each address. */
export const eachStop = (stops) =>
    Object.entries(stops).flatMap(([route, paths]) =>
        [paths].flat().map((path, index) => ({
            route,
            name: index > 0 ? `${route}${index + 1}` : route,
            path: `/${path}`,
        })),
    );
