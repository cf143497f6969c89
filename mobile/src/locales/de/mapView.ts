export const mapView = {
  shop: 'Werkstatt',
  cluster: '{{count, number}} Werkstätten',
  thousands: '{{value}}k',
  failed: 'Die Karte wurde nicht geladen',
  credits: '© OpenStreetMap-Mitwirkende · GeoNames',
};
