export const discovery = {
  latitude_range: 'Latitude runs from -90 to 90.',
  longitude_range: 'Longitude runs from -180 to 180.',
  half_position: 'Give lat and lng together.',
  distance_range: 'A distance is above 0 and at most {{count}} km.',
  min_rating_range: 'A rating runs from 1 to 5.',
  place_needed: 'Choose a place first: this order compares the shops around it.',
  bounds_reversed: 'South can’t be above north.',
  coordinates_format: 'Enter a latitude and a longitude, like 40.7297, -73.9882.',
  link_without_coordinates:
    'That link doesn’t hold coordinates. Open it, press and hold on your shop, and copy the numbers.',
  cursor_expired: 'This list is over a day old. Start again from its first page.',
  hours_renewing: 'Opening hours are being brought up to date. Try this filter again in a minute.',
} as const;
