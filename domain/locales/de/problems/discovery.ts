export const discovery = {
  latitude_range: 'Der Breitengrad liegt zwischen -90 und 90.',
  longitude_range: 'Der Längengrad liegt zwischen -180 und 180.',
  half_position: 'Geben Sie lat und lng zusammen an.',
  distance_range: 'Eine Entfernung ist größer als 0 und beträgt höchstens {{count}} km.',
  min_rating_range: 'Eine Bewertung liegt zwischen 1 und 5.',
  place_needed:
    'Wählen Sie zuerst einen Ort: Diese Sortierung vergleicht die Werkstätten in seiner Nähe.',
  bounds_reversed: 'Die Südgrenze darf nicht über der Nordgrenze liegen.',
  coordinates_format: 'Geben Sie Breiten- und Längengrad ein, z. B. 52.5208, 13.4095.',
  link_without_coordinates:
    'Der Link enthält keine Koordinaten. Öffnen Sie ihn, drücken Sie lange auf Ihre Werkstatt und kopieren Sie die Zahlen.',
  cursor_expired: 'Diese Liste ist über einen Tag alt. Beginnen Sie wieder auf der ersten Seite.',
  hours_renewing:
    'Die Öffnungszeiten werden gerade aktualisiert. Versuchen Sie diesen Filter in einer Minute erneut.',
} as const;
