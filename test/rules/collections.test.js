import { COLLECTIONS } from '@morrow/functions/domain/documents';
import { expectAllowed, expectDenied, EXPIRED, INSTANT, setUpRules } from './setUpRules';

const createReferences = setUpRules();

const OWNER_DOCUMENTS = {
  goals: {
    title: 'Walk',
    type: 'steps',
    target: 8000,
    direction: 'atLeast',
    frequency: 'daily',
    archived: false,
    createdAt: INSTANT,
    startDate: '2027-01-08',
  },
  calendarItems: {
    kind: 'supplement',
    name: 'Magnesium',
    dose: '300 mg',
    daysOfWeek: [1, 3],
    time: '21:30',
    reminder: true,
    startDate: '2027-01-08',
    createdAt: INSTANT,
  },
  alarms: {
    wakeTime: '07:00',
    windowMin: 30,
    days: [1],
    enabled: true,
    morningCheckin: true,
    sound: 'firstLight',
  },
  sleepSessions: { start: INSTANT, plannedWake: INSTANT, windowMin: 30, wakeReason: 'manual' },
};
const READABLE_WHEN_LOCKED = ['alarms', 'calendarItems'];

const { users: _users, ...subcollections } = COLLECTIONS;
const allCollections = Object.values(subcollections);
const serverCollections = allCollections.filter((collection) => !(collection in OWNER_DOCUMENTS));

function createDocument(collection, user) {
  return createReferences({
    user,
    path: `${collection}/main`,
    data: OWNER_DOCUMENTS[collection] ?? { text: 'private' },
  });
}

describe.each(allCollections)('%s', (collection) => {
  const data = OWNER_DOCUMENTS[collection] ?? {};

  it('can be listed by an entitled owner', async () => {
    const { owner } = await createDocument(collection);
    await expectAllowed(owner.parent.get());
  });

  it.each(['otherUser', 'signedOut'])('refuses all access by %s', async (clientName) => {
    const reference = (await createDocument(collection))[clientName];
    await expectDenied(reference.get());
    await expectDenied(reference.set(data));
    await expectDenied(reference.delete());
  });

  it('refuses a write by an expired owner', async () => {
    const { owner } = await createDocument(collection, EXPIRED);
    await expectDenied(owner.set(data));
  });

  const isReadable = READABLE_WHEN_LOCKED.includes(collection);
  it(`${isReadable ? 'allows' : 'refuses'} a read by an expired owner`, async () => {
    const { owner } = await createDocument(collection, EXPIRED);
    await (isReadable ? expectAllowed : expectDenied)(owner.get());
  });
});

it.each([...serverCollections, 'unlisted'])(
  '%s refuses every write by an entitled owner',
  async (collection) => {
    const { owner } = await createDocument(collection);
    await expectDenied(owner.parent.add({ text: 'new' }));
    await expectDenied(owner.update({ text: 'changed' }));
    await expectDenied(owner.delete());
  },
);

it('refuses all access to a collection outside users', async () => {
  const reference = (await createReferences()).owner.firestore.doc('purchases/owner');
  await expectDenied(reference.get());
  await expectDenied(reference.set({ uid: 'owner' }));
});

describe.each(Object.entries(OWNER_DOCUMENTS))('owner-written %s', (collection, data) => {
  const path = `${collection}/main`;

  it('accepts a valid document', async () => {
    const { owner } = await createReferences({ path });
    await expectAllowed(owner.set(data));
  });

  it('refuses an unlisted field', async () => {
    const { owner } = await createReferences({ path });
    await expectDenied(owner.set({ ...data, role: 'admin' }));
  });

  it.each([
    ['is marked deleted', { deletedAt: INSTANT }],
    ['has no user document', null],
    ['has not consented', { processingConsent: undefined }],
  ])('refuses an owner who %s', async (_description, user) => {
    const { owner } = await createReferences({ path, user });
    await expectDenied(owner.set(data));
  });
});

it.each([
  ['goals', { title: '' }],
  ['goals', { target: -1 }],
  ['goals', { type: 'swimming' }],
  ['goals', { frequency: 'weekly' }],
  ['goals', { frequency: 'weekly', weeklyCount: 8 }],
  ['calendarItems', { daysOfWeek: [7] }],
  ['calendarItems', { time: '24:00' }],
  ['calendarItems', { endDate: '2027-13-01' }],
  ['alarms', { windowMin: 20 }],
  ['alarms', { wakeTime: '7:00' }],
  ['sleepSessions', { wakeReason: 'noise' }],
  ['sleepSessions', { end: 'morning' }],
])('%s refuses %j', async (collection, patch) => {
  const { owner } = await createDocument(collection);
  await expectDenied(owner.update(patch));
});

describe.each([
  ['alarms', { enabled: false }, { wakeTime: '08:00' }],
  ['calendarItems', { reminder: false }, { name: 'Zinc' }],
])('%s of an expired owner', (collection, disablingPatch, otherPatch) => {
  it('can be turned off', async () => {
    const { owner } = await createDocument(collection, EXPIRED);
    await expectAllowed(owner.update(disablingPatch));
  });

  it('cannot be edited while being turned off', async () => {
    const { owner } = await createDocument(collection, EXPIRED);
    await expectDenied(owner.update({ ...disablingPatch, ...otherPatch }));
  });
});
