/** Each customer's latest review counts, here with the given weight. */
const counted = (reviews: string, weight: number) => /* sql */ `(
  select distinct on (customer_id) stars, ${weight} as weight from ${reviews} as written
  where shop_id = shops.id and not hidden order by customer_id, position desc)`;

const sumWhere = (condition: string) => `coalesce(sum(weight) filter (where ${condition}), 0)`;

const storeRatings = (weighted: string) => /* sql */ `
  update shops set (rating, rating_spread) = (
    select format('{"average":%s,"count":%s}',
        coalesce(trim_scale(round(sum(stars * weight)::numeric / nullif(sum(weight), 0), 2))::text, 'null'),
        ${sumWhere('true')})::json,
      array[${[1, 2, 3, 4, 5].map((stars) => sumWhere(`stars = ${stars}`)).join()}]
    from (select stars, sum(weight) as weight from (${weighted}) as weighted group by stars) as by_stars
  ) where id = any(changed);`;

const theirOthers = /* sql */ `
  select * from reviews where customer_id = any(array(select distinct customer_id from removed))`;

/** An account takes its reviews with it, and must not wait for each busy shop's to be counted again. */
export const removedReviews = /* sql */ `
  create or replace function recount_ratings() returns trigger
    language plpgsql security definer set search_path from current as $$
    declare
      changed uuid[];
    begin
      if tg_op = 'INSERT' then changed := array(select distinct shop_id from added);
      elsif tg_op = 'DELETE' then changed := array(select distinct shop_id from removed);
      else changed := array(
        select distinct unnest(array[removed.shop_id, added.shop_id]) from removed join added using (id)
        where (removed.shop_id, removed.customer_id, removed.stars, removed.hidden)
          <> (added.shop_id, added.customer_id, added.stars, added.hidden));
      end if;
      -- Locked first, so that the count sees what the last holder of the lock wrote.
      perform from shops where id = any(changed) order by id for no key update;
      if tg_op = 'DELETE' then
        ${storeRatings(`
          select stars, weight from unnest(shops.rating_spread) with ordinality as stored (weight, stars)
          union all ${counted(`(${theirOthers} union all select * from removed)`, -1)}
          union all ${counted(`(${theirOthers})`, 1)}`)}
      else
        ${storeRatings(counted('reviews', 1))}
      end if;
      return null;
    end $$;
`;
