import { CONSENT, expectAllowed, expectDenied, EXPIRED, INSTANT, setUpRules } from './setUpRules';

const createReferences = setUpRules();

describe('the user document', () => {
  it('can be read by its owner without a subscription', async () => {
    const { owner } = await createReferences({ user: EXPIRED });
    await expectAllowed(owner.get());
  });

  it('accepts preferences from its owner without a subscription', async () => {
    const { owner } = await createReferences({ user: EXPIRED });
    await expectAllowed(
      owner.update({ timezone: 'Asia/Tokyo', trainingConsent: true, weightUnit: 'lb' }),
    );
  });

  it.each(['otherUser', 'signedOut'])('refuses all access by %s', async (clientName) => {
    const reference = (await createReferences())[clientName];
    await expectDenied(reference.get());
    await expectDenied(reference.parent.get());
    await expectDenied(reference.update({ coachStyle: 'executive' }));
  });

  it.each([
    { subscriptionState: 'active' },
    { entitledUntilMs: 9e12 },
    { trialEndsAt: INSTANT },
    { healthLinked: true },
    { lastHealthSyncAt: INSTANT },
    { nextPatternRunAt: INSTANT },
    { deletedAt: INSTANT },
    { role: 'admin' },
  ])('refuses the server-only or unknown field in %j', async (patch) => {
    const { owner } = await createReferences();
    await expectDenied(owner.update(patch));
  });

  it.each([
    ['coachStyle', 'pirate'],
    ['goalsText', 'x'.repeat(1001)],
    ['trainingConsent', 'yes'],
    ['weightUnit', 'stone'],
    ['processingConsent', { version: 1 }],
  ])('refuses an invalid %s', async (field, value) => {
    const { owner } = await createReferences();
    await expectDenied(owner.update({ [field]: value }));
  });

  it.each(['😀', 'ש', '睡'])(
    'accepts the longest goalsText of %s that the app allows',
    async (text) => {
      const { owner } = await createReferences();
      await expectAllowed(owner.update({ goalsText: text.repeat(1000 / text.length) }));
    },
  );

  it('refuses goalsText before consent', async () => {
    const { owner } = await createReferences({ user: { processingConsent: undefined } });
    await expectDenied(owner.update({ goalsText: 'More energy' }));
  });

  it('accepts goalsText together with consent', async () => {
    const { owner } = await createReferences({ user: { processingConsent: undefined } });
    await expectAllowed(owner.update({ goalsText: 'More energy', processingConsent: CONSENT }));
  });

  it('cannot be deleted by its owner', async () => {
    const { owner } = await createReferences();
    await expectDenied(owner.delete());
  });

  it('cannot be created by its owner', async () => {
    const { owner } = await createReferences({ user: null });
    await expectDenied(owner.set({ timezone: 'UTC', entitledUntilMs: 9e12 }));
  });

  it('refuses its owner once it is marked deleted', async () => {
    const { owner } = await createReferences({ user: { deletedAt: INSTANT } });
    await expectDenied(owner.get());
    await expectDenied(owner.update({ coachStyle: 'executive' }));
  });
});
