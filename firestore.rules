rules_version = '2';

// Owners write their own simple records. Every collection without an `allow` for writes is
// written by functions only. docs/data.md lists the document shapes.
service cloud.firestore {
  match /databases/{database}/documents {
    function isText(value, minLength, maxLength) {
      return value is string && value.size() >= minLength && value.size() <= maxLength;
    }

    function isDate(value) {
      return value is string && value.matches('[0-9]{4}-(0[1-9]|1[0-2])-(0[1-9]|[12][0-9]|3[01])');
    }

    function isTime(value) {
      return value is string && value.matches('([01][0-9]|2[0-3]):[0-5][0-9]');
    }

    function isInstant(value) {
      return value is string && value.matches('[0-9]{4}-[0-9]{2}-[0-9]{2}T[0-9:]{8}[.][0-9]{3}Z');
    }

    function isList(value, maxSize) {
      return value is list && value.size() <= maxSize;
    }

    function isWeekdayList(value) {
      return isList(value, 7) && value.hasOnly([0, 1, 2, 3, 4, 5, 6]);
    }

    function changesOnly(fields) {
      return request.resource.data.diff(resource.data).affectedKeys().hasOnly(fields);
    }

    function onlyDisables(field) {
      return changesOnly([field]) && request.resource.data[field] == false;
    }

    function isConsent(consent) {
      return consent.keys().hasOnly(['version', 'acceptedAt'])
        && consent.version is int
        && isInstant(consent.acceptedAt);
    }

    function isValidProfile(user) {
      return isText(user.timezone, 1, 64)
        && user.coachStyle in ['optimizer', 'executive', 'friend', 'transform']
        && isText(user.goalsText, 0, 1000)
        && user.trainingConsent is bool
        && user.isOnboarded is bool
        && (!('weightUnit' in user) || user.weightUnit in ['kg', 'lb'])
        && (!('crisisCountry' in user) || isText(user.crisisCountry, 2, 2))
        && ('processingConsent' in user ? isConsent(user.processingConsent) : user.goalsText == '');
    }

    function isValidGoal(goal) {
      return goal.keys().hasOnly([
          'title', 'type', 'target', 'direction', 'frequency', 'weeklyCount', 'archived',
          'createdAt', 'startDate', 'previousTargets'
        ])
        && isText(goal.title, 1, 80)
        && goal.type in ['manual', 'steps', 'sleep', 'weight', 'active_kcal']
        && goal.target is number && goal.target > 0 && goal.target <= 1000000
        && goal.direction in ['atLeast', 'atMost']
        && goal.frequency in ['daily', 'weekly']
        && (goal.frequency == 'weekly'
          ? goal.weeklyCount in [1, 2, 3, 4, 5, 6, 7]
          : !('weeklyCount' in goal))
        && goal.archived is bool
        && isInstant(goal.createdAt)
        && isDate(goal.startDate)
        && isList(goal.get('previousTargets', []), 2000);
    }

    function isValidCalendarItem(item) {
      return item.keys().hasOnly([
          'kind', 'name', 'dose', 'daysOfWeek', 'time', 'reminder', 'startDate', 'endDate',
          'createdAt', 'previousVersions'
        ])
        && item.kind in ['habit', 'supplement', 'reminder']
        && isText(item.name, 1, 80)
        && (!('dose' in item) || isText(item.dose, 1, 40))
        && isWeekdayList(item.daysOfWeek)
        && (!('time' in item) || isTime(item.time))
        && item.reminder is bool
        && isDate(item.startDate)
        && (!('endDate' in item) || isDate(item.endDate))
        && isInstant(item.createdAt)
        && isList(item.get('previousVersions', []), 2000);
    }

    function isValidAlarm(alarm) {
      return alarm.keys().hasOnly([
          'wakeTime', 'windowMin', 'days', 'enabled', 'morningCheckin', 'sound'
        ])
        && isTime(alarm.wakeTime)
        && alarm.windowMin in [0, 15, 30, 45]
        && isWeekdayList(alarm.days)
        && alarm.enabled is bool
        && alarm.morningCheckin is bool
        && isText(alarm.sound, 1, 40);
    }

    function isValidSleepSession(session) {
      return session.keys().hasOnly([
          'start', 'end', 'plannedWake', 'windowMin', 'actualWake', 'wakeReason'
        ])
        && isInstant(session.start)
        && (!('end' in session) || isInstant(session.end))
        && isInstant(session.plannedWake)
        && session.windowMin is int && session.windowMin >= 0 && session.windowMin <= 45
        && (!('actualWake' in session) || isInstant(session.actualWake))
        && session.get('wakeReason', 'manual') in ['light_sleep', 'window_end', 'manual'];
    }

    match /users/{uid} {
      function getUser() {
        return get(/databases/$(database)/documents/users/$(uid)).data;
      }

      function isOwner() {
        return request.auth != null && request.auth.uid == uid && !('deletedAt' in getUser());
      }

      function isEntitledOwner() {
        return isOwner()
          && 'processingConsent' in getUser()
          && request.time.toMillis() < getUser().entitledUntilMs;
      }

      allow get: if isOwner();
      allow update: if isOwner()
        && changesOnly([
          'timezone', 'coachStyle', 'goalsText', 'trainingConsent', 'processingConsent',
          'isOnboarded', 'weightUnit', 'crisisCountry'
        ])
        && isValidProfile(request.resource.data);

      // A locked app reads alarms and calendar items so that it can turn them off.
      match /{collection}/{id} {
        allow read: if collection in ['alarms', 'calendarItems'] ? isOwner() : isEntitledOwner();
      }

      // The deleteGoal route deletes a goal together with its completions.
      match /goals/{id} {
        allow create, update: if isEntitledOwner() && isValidGoal(request.resource.data);
      }

      match /calendarItems/{id} {
        allow create, update: if isEntitledOwner() && isValidCalendarItem(request.resource.data);
        allow update: if isOwner() && onlyDisables('reminder');
        allow delete: if isEntitledOwner();
      }

      match /alarms/main {
        allow create, update: if isEntitledOwner() && isValidAlarm(request.resource.data);
        allow update: if isOwner() && onlyDisables('enabled');
      }

      match /sleepSessions/{id} {
        allow create, update: if isEntitledOwner() && isValidSleepSession(request.resource.data);
      }
    }
  }
}
