import { homeShop, repair } from '../addresses';
import type { Scene } from '../scene';
import type { World } from '../world';

const reviewOf = (model: string) => async (world: World) =>
  `${await repair(model, 'collected')(world)}/review`;

export const REVIEWS: Scene[] = [
  {
    name: 'shop-reviews',
    who: 'customer',
    path: homeShop('/reviews'),
    from: [homeShop(), 'All reviews'],
    shows: /^Every review is of a collected repair/,
    fetches: true,
  },
  {
    name: 'write-review',
    who: 'customer',
    path: reviewOf('ThinkPad X1 Carbon'),
    from: [repair('ThinkPad X1 Carbon', 'collected'), /^Write a review/],
    shows: 'Your review is public',
    fetches: true,
  },
  {
    name: 'edit-review',
    who: 'troubledCustomer',
    path: reviewOf('Slim 5'),
    shows: 'Remove review',
    sheets: [{ name: 'remove', opener: 'Remove review', confirm: 'Remove' }],
  },
  {
    name: 'record-unlisted-shop',
    who: 'troubledCustomer',
    path: repair('Slim 5', 'collected'),
    shows: /^These details have changed/,
    sheets: [{ name: 'claim', opener: 'Report a problem', confirm: 'Add claim' }],
  },
  {
    name: 'received-reviews',
    who: 'owner',
    path: 'shop/reviews',
    from: ['shop', /^Reviews/],
    shows: /^Done over lunch/,
    fetches: true,
    empty: { who: 'newOwner', shows: 'No reviews yet' },
    sheets: [
      { name: 'reply', opener: 'Reply', confirm: 'Post reply' },
      { name: 'report', opener: 'Report', confirm: 'Send report' },
    ],
  },
  {
    name: 'reviewed-shop-record',
    who: 'unlistedOwner',
    path: repair('Slim 5', 'collected'),
    shows: /^Reported\./,
    sheets: [
      { name: 'withdraw-report', opener: 'Withdraw report', confirm: 'Withdraw' },
      { name: 'edit-reply', opener: 'Edit reply', confirm: 'Replace reply' },
      { name: 'remove-reply', opener: 'Edit reply', onward: ['Remove reply'], stepsBack: true },
    ],
  },
];
