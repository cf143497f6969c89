import { WEEKDAYS, type Shop, type Weekday } from '@mendlane/domain';

const DAYS: Record<Weekday, string> = {
  mon: 'Monday',
  tue: 'Tuesday',
  wed: 'Wednesday',
  thu: 'Thursday',
  fri: 'Friday',
  sat: 'Saturday',
  sun: 'Sunday',
};

const HOURS = { '@type': 'OpeningHoursSpecification' };

// Search engines read 00:00 to 00:00 as closed, and know no 24:00.
const closingTime = (time: string) => (time === '24:00' || time === '00:00' ? '23:59' : time);

/** The shop in schema.org's words. What is undefined stays out of the JSON. */
export const structuredData = (shop: Shop, links: { url: string; picture: string }) => ({
  '@context': 'https://schema.org',
  '@type': 'LocalBusiness',
  '@id': links.url,
  url: links.url,
  name: shop.name,
  description: shop.about ?? undefined,
  image: [...(shop.photoPaths ?? []), links.picture].map((path) => new URL(path, links.url)),
  logo: shop.logoPath ? new URL(shop.logoPath, links.url) : undefined,
  sameAs: shop.website ?? undefined,
  telephone: shop.phone ?? undefined,
  currenciesAccepted: shop.currency,
  address: {
    '@type': 'PostalAddress',
    streetAddress: shop.addressText,
    addressCountry: shop.country,
  },
  // A town's centre would send people to the wrong door.
  geo:
    shop.pinPrecision === 'door'
      ? { '@type': 'GeoCoordinates', latitude: shop.lat, longitude: shop.lng }
      : undefined,
  openingHoursSpecification: WEEKDAYS.flatMap((day) =>
    shop.hours[day].map(([opens, closes]) => ({
      ...HOURS,
      dayOfWeek: `https://schema.org/${DAYS[day]}`,
      opens,
      closes: closingTime(closes),
    })),
  ),
  specialOpeningHoursSpecification: shop.closures.map(({ from, to }) => ({
    ...HOURS,
    validFrom: from,
    validThrough: to,
    opens: '00:00',
    closes: '00:00',
  })),
  aggregateRating:
    shop.rating.average === null
      ? undefined
      : {
          '@type': 'AggregateRating',
          ratingValue: shop.rating.average,
          reviewCount: shop.rating.count,
        },
});
