import { bookingDraftSchema, draftAfter, draftForAnotherShop } from '@/lib/booking/bookingDraft';
import { draftWithNeed } from '@/lib/booking/draftNeed';
import '@/lib/i18n';

const halfTyped = { id: 'a', issue: 'The left speaker rattles', photoPaths: ['/photos/1'] };
const declined = { issue: 'It will not charge.' };

test('a half-typed booking comes back after the one that was taken to another shop', () => {
  const stored = JSON.stringify(draftForAnotherShop(declined, halfTyped));
  const draft = bookingDraftSchema.parse(JSON.parse(stored));

  expect(draft).toMatchObject(declined);
  expect(draft.photoPaths).toBeUndefined();
  expect(draftAfter(draft)).toMatchObject(halfTyped);
  expect(draftAfter(draftAfter(draft))).toEqual({});
});

test('a request taken elsewhere twice does not come back once it is booked', () => {
  const draft = draftForAnotherShop(declined, draftForAnotherShop(declined, {}));
  expect(draftAfter(draft)).toEqual({});
});

const need = { kind: 'smartphone', service: 'screen', model: 'Samsung Galaxy S23' };

test('a need fills a draft once, and the next takes its place beside what was typed', () => {
  const filled = draftWithNeed(halfTyped, need, []);
  expect(filled).toMatchObject({
    device: { kind: 'smartphone', brand: 'Samsung', model: 'Galaxy S23' },
    services: ['screen'],
    issue: 'The left speaker rattles\nThe screen is cracked.',
  });
  const corrected = { ...filled, device: { ...filled.device, model: 'Galaxy S23+' } };
  expect(draftWithNeed(corrected, need, [])).toBe(corrected);
  expect(draftWithNeed(filled, { ...need, service: 'other' }, [])).toMatchObject({
    ...halfTyped,
    services: ['other'],
  });
});

test('a need takes the one saved device of its model, and does not choose between two', () => {
  const saved = { id: 'a', kind: 'smartphone', brand: 'samsung', model: 'Galaxy S 23' };
  const plus = { ...saved, id: 'b', model: 'Galaxy S23+' };
  expect(draftWithNeed({}, need, [plus, saved]).device).toBe(saved);
  expect(draftWithNeed({}, need, [saved, { ...saved, id: 'c' }]).device.id).toBeUndefined();
});

test('the brand comes from the price list or the saved devices, unless they disagree', () => {
  const bare = { ...need, model: 'iPhone 13' };
  const saved = { id: 'a', kind: 'smartphone', brand: 'apple', model: 'iPhone 13' };
  const filled = { kind: 'smartphone', brand: 'Apple', model: 'iPhone 13' };
  expect(draftWithNeed({}, bare, [], [null, 'APPLE iphone13']).device).toEqual(filled);
  expect(draftWithNeed({}, bare, [saved, { ...saved, id: 'b' }]).device).toEqual(filled);
  expect(draftWithNeed({}, bare, [], ['Samsung Galaxy S23']).device.brand).toBe('');
  const both = ['OnePlus 12', 'Xiaomi 12'];
  expect(draftWithNeed({}, { ...need, model: '12' }, [], both).device.brand).toBe('');
});
