import * as v from 'valibot';
import { buildPod } from '../../test/support/builders';
import { podCollection } from './pod';

describe('a signed pod', () => {
  it('needs no caption and a name of only 2 characters', () => {
    expect(
      v.is(podCollection.schema, buildPod({ signerName: 'Jo', caption: '' })),
    ).toBe(true);
  });

  it.each([{ signerName: ' J ' }, { signatureKey: null }])(
    'is invalid with %j',
    overrides => {
      expect(v.is(podCollection.schema, buildPod(overrides))).toBe(false);
    },
  );
});

describe('a refused pod', () => {
  const pod = buildPod({
    deliveryOutcome: 'refused',
    signerName: null,
    signatureKey: null,
    photoKey: 'media-1.jpg',
    caption: 'Gate closed',
  });

  it('is valid with a photo and a caption', () => {
    expect(v.is(podCollection.schema, pod)).toBe(true);
  });

  it.each([{ photoKey: null }, { caption: ' ' }])(
    'is invalid with %j',
    overrides => {
      expect(v.is(podCollection.schema, { ...pod, ...overrides })).toBe(false);
    },
  );
});
