rules_version = '2';

// Whatever is not allowed here is denied. A client writes only its own read markers; all else is
// written by the functions. docs/security.md has the table.
service cloud.firestore {
  match /databases/{database}/documents {

    // A password alone shows one thing: how its own sign-in attempt stands.
    match /challenges/{challengeId} {
      allow get: if request.auth != null && resource.data.authUserId == request.auth.uid;
    }

    match /orgs/{orgId} {
      function hasToken() {
        return request.auth != null
          && request.auth.token.get('org', '') == orgId
          && request.auth.token.until > request.time.toMillis();
      }

      // An open stream outlives its token's expiry, so the token's generation must be recent too.
      function sessionAllows(roles) {
        let session = get(/databases/$(database)/documents/orgs/$(orgId)/sessions/$(request.auth.token.sid)).data;
        return session.status == 'live' && request.auth.token.gen >= session.gen - 1 && session.role in roles;
      }

      function isStaff() {
        return hasToken() && sessionAllows(['employee', 'manager', 'hr_admin']);
      }

      function isStaffOrLeaver() {
        return hasToken() && sessionAllows(['employee', 'manager', 'hr_admin', 'leaver']);
      }

      function isHr() {
        return hasToken() && sessionAllows(['hr_admin']);
      }

      function me() {
        return request.auth.token.emp;
      }

      function employee(employeeId) {
        return get(/databases/$(database)/documents/orgs/$(orgId)/employees/$(employeeId)).data;
      }

      function isReadMarker() {
        return request.resource.data.keys().hasOnly(['readAt']) && request.resource.data.readAt is int;
      }

      allow get: if isStaff();

      match /catalog/{name} {
        allow get: if isStaff();
      }

      match /directory/{shard} {
        allow read: if isStaff();
      }

      match /photos/{photoId} {
        allow get: if isStaff();
      }

      // A device may see that its own session has ended.
      match /sessions/{sessionId} {
        allow get: if hasToken() && request.auth.token.sid == sessionId;
      }

      match /audit/{entryId} {
        allow read: if isHr() || (isStaff() && resource.data.subjectId == me());
      }

      // `audience` holds 'everyone', or the chosen departments and all those under them.
      match /announcements/{announcementId} {
        allow read: if isHr() || (isStaff()
          && resource.data.audience.hasAny(['everyone', employee(me()).departmentId]));
        allow get: if resource == null && isStaff();
      }

      // HR sees a payslip's figures while it is a draft. `issued` holds only person, period and status.
      match /payroll/{period} {
        allow read: if isHr();

        match /{list}/{employeeId} {
          allow read: if list in ['drafts', 'issued'] && isHr();
        }
      }

      match /imports/{kind} {
        allow get: if isHr();
      }

      // Only counts and stand-in dates. The requests themselves are read through the server.
      match /approvalQueues/{queueId} {
        allow list: if isHr() || (isStaff() && resource.data.watcherIds.hasAny([me()]));
      }

      match /conversations/{conversationId} {
        function isMember() {
          return isStaff()
            && me() in get(/databases/$(database)/documents/orgs/$(orgId)/conversations/$(conversationId)).data.memberIds;
        }

        allow read: if isStaff() && me() in resource.data.memberIds;

        match /messages/{messageId} {
          allow read: if isMember();
        }

        // How far each member has read, for read receipts.
        match /readers/{employeeId} {
          allow read: if isMember();
          allow create, update: if isMember() && me() == employeeId && isReadMarker();
        }
      }

      match /employees/{employeeId} {
        function isOwner() {
          return isStaff() && me() == employeeId;
        }

        function oversees() {
          return isOwner() || isHr() || (isStaff() && employee(employeeId).managerId == me());
        }

        allow read: if isHr() || (isStaff() && resource.data.managerId == me()) || isOwner();

        match /{records}/{recordId} {
          allow read: if records in ['attendanceEvents', 'attendanceMonths', 'corrections',
            'leaveBalances', 'leaveRequests', 'leaveYears', 'timesheets'] && oversees();
        }

        match /payslips/{payslipId} {
          allow read: if isStaffOrLeaver() && me() == employeeId;
        }

        match /security/prompt {
          allow get: if isStaffOrLeaver() && me() == employeeId;
        }

        match /notifications/{notificationId} {
          allow read: if isOwner();
          allow update: if isOwner()
            && request.resource.data.diff(resource.data).affectedKeys().hasOnly(['readAt'])
            && request.resource.data.readAt is int;
        }

        match /counts/chat {
          allow get: if isOwner();
        }

        match /markers/updates {
          allow get: if isOwner();
          allow create, update: if isOwner() && isReadMarker();
        }

        match /markers/chat {
          allow get: if isOwner();
          allow create, update: if isOwner()
            && request.resource.data.keys().hasOnly(['read', 'muted'])
            && request.resource.data.get('read', {}) is map
            && request.resource.data.get('muted', {}) is map;
        }
      }
    }
  }
}
