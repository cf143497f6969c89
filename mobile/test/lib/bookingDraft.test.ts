import { draftAfter, draftForAnotherShop, draftSchema } from '@/lib/booking/bookingDraft';

const halfTyped = { id: 'a', issue: 'The left speaker rattles', photoPaths: ['/photos/1'] };
const declined = { issue: 'It will not charge.' };

test('a half-typed booking comes back after the one that was taken to another shop', () => {
  const stored = JSON.stringify(draftForAnotherShop(declined, halfTyped));
  const draft = draftSchema.parse(JSON.parse(stored));

  expect(draft).toMatchObject(declined);
  expect(draft.photoPaths).toBeUndefined();
  expect(draftAfter(draft)).toMatchObject(halfTyped);
  expect(draftAfter(draftAfter(draft))).toEqual({});
});

test('a request taken elsewhere twice does not come back once it is booked', () => {
  const draft = draftForAnotherShop(declined, draftForAnotherShop(declined, {}));
  expect(draftAfter(draft)).toEqual({});
});
