import fc from 'fast-check';

const idArbitrary = fc.constantFrom('a', 'b', 'c');

/** Sequences of user actions and faults. A `fault` applies to the next request that has none. */
export const stepsArbitrary = fc.array(
  fc.oneof(
    { weight: 4, arbitrary: fc.record({ type: fc.constant('write'), id: idArbitrary }) },
    fc.record({ type: fc.constant('delete'), id: idArbitrary }),
    fc.record({ type: fc.constant('connection'), isOnline: fc.boolean() }),
    {
      weight: 2,
      arbitrary: fc.record({
        type: fc.constant('fault'),
        fault: fc.constantFrom('lostResponse', 401, 500),
      }),
    },
    fc.record({ type: fc.constant('restart') }),
    fc.record({ type: fc.constant('flush') }),
  ),
  { minLength: 10, maxLength: 30 },
);
